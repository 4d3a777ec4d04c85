import { MAX_IMAGES_PER_DOCUMENT } from "@portolan/rules/documents.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "~/components/Button";
import { IconButton } from "~/components/IconButton";
import { Notice } from "~/components/Notice";
import { Row } from "~/components/Row";
import { Text } from "~/components/Text";
import { CameraDeniedNotice } from "~/containers/CameraDeniedNotice";
import { useCameraPermission } from "~/hooks/useCameraPermission";
import { useDocuments } from "~/hooks/useDocuments";
import { DocumentImage } from "../DocumentImage";

function ScanButtons({ scan }) {
  const { t } = useTranslation();
  const { permission, requestPermission } = useCameraPermission();
  const isCameraDenied = permission?.status === "denied";

  async function openCamera() {
    if (await requestPermission()) scan.openCamera();
  }

  return (
    <>
      <Row>
        <Button
          icon="camera-outline"
          label={t("documents.scan")}
          disabled={isCameraDenied}
          style={styles.button}
          onPress={openCamera}
        />
        <Button
          variant="outlined"
          icon="image-outline"
          label={t("documents.pick")}
          isBusy={scan.isBusy}
          style={styles.button}
          onPress={scan.pickPhoto}
        />
      </Row>
      {isCameraDenied && (
        <CameraDeniedNotice message={t("documents.cameraDenied")} />
      )}
    </>
  );
}

/** The document's images, each removable, with the ways to add one. */
export function ImagesInput({ value: images, onChange, scan }) {
  const { t } = useTranslation();
  const { documents } = useDocuments();
  const isFirstScan =
    images.length === 0 &&
    documents.every(({ imageUris }) => imageUris.length === 0);

  return (
    <View style={styles.input}>
      {isFirstScan && (
        <Notice
          tone="info"
          icon="cellphone-lock"
          message={t("documents.deviceOnly")}
        />
      )}
      {images.length > 0 && (
        <Row>
          {images.map((image, index) => (
            <View key={image.name} style={styles.image}>
              <DocumentImage {...image} />
              <IconButton
                icon="close"
                tone="stale"
                label={t("documents.removeImage", { number: index + 1 })}
                style={styles.remove}
                onPress={() =>
                  onChange(images.filter(({ name }) => name !== image.name))
                }
              />
            </View>
          ))}
        </Row>
      )}
      {images.length < MAX_IMAGES_PER_DOCUMENT ? (
        <ScanButtons scan={scan} />
      ) : (
        <Text variant="caption">
          {t("documents.imageLimit", { maximum: MAX_IMAGES_PER_DOCUMENT })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { gap: 8 },
  button: { flexGrow: 1 },
  image: { width: "48%" },
  remove: { position: "absolute", top: 4, right: 4 },
});
