import { useIsFocused } from "@react-navigation/native";
import { CameraView } from "expo-camera";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Button } from "~/components/Button";
import { Notice } from "~/components/Notice";
import { Text } from "~/components/Text";
import { getGuideRectangle } from "~/documents/cropRectangle";
import { Screen } from "~/layout/Screen";
import { ImageStage } from "../ImageStage";
import { RectangleOverlay } from "./RectangleOverlay";

// The preview has the photo's shape, so that the guide marks the same area in both.
const PHOTO_ASPECT_RATIO = 4 / 3;

export function CameraStep({ scan }) {
  const { t } = useTranslation();
  const camera = useRef(null);
  const isFocused = useIsFocused();
  const { width, height } = useWindowDimensions();
  const [status, setStatus] = useState("starting");

  const footer = (
    <>
      {status === "failed" ? (
        <Notice tone="error" message={t("documents.cameraFailed")} />
      ) : (
        <Text variant="caption" style={styles.hint}>
          {t("documents.cameraHint")}
        </Text>
      )}
      <Button
        icon="camera"
        label={t("documents.takePhoto")}
        disabled={status !== "ready"}
        isBusy={scan.isBusy}
        onPress={() => scan.takePhoto(camera.current)}
      />
    </>
  );

  return (
    <Screen
      layout="full"
      title={t("documents.scan")}
      footer={footer}
      onBack={scan.close}
    >
      <ImageStage
        aspectRatio={
          width > height ? PHOTO_ASPECT_RATIO : 1 / PHOTO_ASPECT_RATIO
        }
      >
        {(size) => (
          <View style={size}>
            {isFocused && (
              <CameraView
                ref={camera}
                facing="back"
                style={size}
                onCameraReady={() => setStatus("ready")}
                onMountError={() => setStatus("failed")}
              />
            )}
            <RectangleOverlay rectangle={getGuideRectangle(size)} size={size} />
          </View>
        )}
      </ImageStage>
    </Screen>
  );
}

const styles = StyleSheet.create({ hint: { textAlign: "center" } });
