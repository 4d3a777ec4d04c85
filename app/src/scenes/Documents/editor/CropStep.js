import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "~/components/Button";
import { Row } from "~/components/Row";
import { Screen } from "~/layout/Screen";
import { ImageStage } from "../ImageStage";
import { CropArea, HANDLE_MARGIN } from "./CropArea";

export function CropStep({ scan }) {
  const { t } = useTranslation();
  const { photo, rectangle, setRectangle, isBusy, isCameraOpen } = scan;

  const footer = (
    <>
      <Row style={styles.tools}>
        <Button
          variant="text"
          icon="rotate-right"
          label={t("documents.rotate")}
          disabled={isBusy}
          onPress={scan.rotatePhoto}
        />
        <Button
          variant="text"
          icon="camera-retake-outline"
          label={t(isCameraOpen ? "documents.retake" : "documents.pickAnother")}
          disabled={isBusy}
          onPress={isCameraOpen ? scan.discardPhoto : scan.pickPhoto}
        />
      </Row>
      <Button
        icon="check"
        label={t("documents.useImage")}
        isBusy={isBusy}
        onPress={scan.acceptCrop}
      />
    </>
  );

  return (
    <Screen
      layout="full"
      title={t("documents.cropTitle")}
      footer={footer}
      onBack={scan.discardPhoto}
    >
      <ImageStage
        aspectRatio={photo.width / photo.height}
        margin={HANDLE_MARGIN}
      >
        {(size) => (
          <CropArea
            uri={photo.uri}
            size={size}
            rectangle={rectangle}
            setRectangle={setRectangle}
          />
        )}
      </ImageStage>
    </Screen>
  );
}

const styles = StyleSheet.create({ tools: { justifyContent: "space-evenly" } });
