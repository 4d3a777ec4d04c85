import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Image, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { defineStyles } from "~/theme/defineStyles";
import { RADIUS } from "~/theme/metrics";
import { IconButton } from "./IconButton";
import { Modal } from "./Modal";
import { Spinner } from "./Spinner";
import { Touchable } from "./Touchable";

/**
 * A photo that opens full screen when pressed.
 * @param {string} [props.uri] a spinner shows until there is one
 */
export function Photo({ uri, label }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, right } = useSafeAreaInsets();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const closeViewer = () => setIsEnlarged(false);

  if (!uri) {
    return (
      <View style={styles.frame}>
        <Spinner />
      </View>
    );
  }

  const image = (
    <Image
      aria-label={label}
      source={{ uri }}
      resizeMode="contain"
      style={styles.image}
    />
  );
  return (
    <>
      <Touchable
        aria-label={label}
        style={styles.frame}
        onPress={() => setIsEnlarged(true)}
      >
        {image}
      </Touchable>
      {isEnlarged && (
        <Modal label={label} onDismiss={closeViewer}>
          <View style={styles.viewer}>
            {image}
            <IconButton
              icon="close"
              tone="stage"
              label={t("common.close")}
              style={[styles.close, { top, right }]}
              onPress={closeViewer}
            />
          </View>
        </Modal>
      )}
    </>
  );
}

const useStyles = defineStyles(({ tones }) => ({
  frame: {
    aspectRatio: 3 / 2,
    borderRadius: RADIUS.card,
    backgroundColor: tones.locked.background,
    overflow: "hidden",
  },
  image: { width: "100%", height: "100%" },
  viewer: { flex: 1, backgroundColor: tones.stage.background },
  close: { position: "absolute", margin: 8 },
}));
