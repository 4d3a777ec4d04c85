import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { IconButton } from "~/components/IconButton";
import { QueryPlaceholder } from "~/components/QueryPlaceholder";
import { Row } from "~/components/Row";
import { Text } from "~/components/Text";
import { INITIAL_VIEW, panView, zoomView } from "~/documents/imageView";
import { useFormat } from "~/i18n/useFormat";
import { Screen } from "~/layout/Screen";
import { ImageStage } from "./ImageStage";
import { useImageUri } from "./useImageUri";

const ZOOM_STEP = 1.5;

function ZoomableImage({ uri, size, view, setView }) {
  const { t } = useTranslation();
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) =>
      setView((current) => zoomView(current, scaleChange)),
    );
  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      setView((current) =>
        panView(current, { x: changeX / size.width, y: changeY / size.height }),
      ),
    );
  const transform = [
    { translateX: view.x * size.width },
    { translateY: view.y * size.height },
    { scale: view.scale },
  ];

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
      <View style={size}>
        <Image
          aria-label={t("documents.image")}
          source={{ uri }}
          resizeMode="contain"
          style={[size, { transform }]}
        />
      </View>
    </GestureDetector>
  );
}

export function DocumentViewer({ route }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const query = useImageUri({ name: route.params.name });
  const [view, setView] = useState(INITIAL_VIEW);

  const zoomControls = (
    <Row style={styles.controls}>
      <IconButton
        icon="magnify-minus-outline"
        label={t("documents.zoomOut")}
        onPress={() => setView(zoomView(view, 1 / ZOOM_STEP))}
      />
      <Text variant="strong" aria-live="polite">
        {formatPercent(Math.round(view.scale * 100))}
      </Text>
      <IconButton
        icon="magnify-plus-outline"
        label={t("documents.zoomIn")}
        onPress={() => setView(zoomView(view, ZOOM_STEP))}
      />
    </Row>
  );

  return (
    <Screen layout="full" title={t("documents.image")} footer={zoomControls}>
      {query.data ? (
        <ImageStage>
          {(size) => (
            <ZoomableImage
              uri={query.data}
              size={size}
              view={view}
              setView={setView}
            />
          )}
        </ImageStage>
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { justifyContent: "center", gap: 24 },
});
