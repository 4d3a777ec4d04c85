import { toByteArray } from "base64-js";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/Button";
import { Card } from "~/components/Card";
import { Field } from "~/components/Field";
import { ListRow } from "~/components/ListRow";
import { Photo } from "~/components/Photo";
import { Spinner } from "~/components/Spinner";
import { CameraDeniedNotice } from "~/containers/CameraDeniedNotice";
import { useStoredValue } from "~/hooks/useStoredValue";
import { toDataUri } from "~/images/toDataUri";
import { DRAFT_KEYS } from "~/stores/reports/createReportDraft";

/** @param props.picker from usePhotoPicker */
export function PhotoField({ picker }) {
  const { t } = useTranslation();
  const [photo, setPhoto] = useStoredValue(DRAFT_KEYS.photo, null);
  const uri = useMemo(() => photo && toDataUri(toByteArray(photo)), [photo]);
  const { takePhoto, choosePhoto, isBusy, problem } = picker;

  if (uri) {
    return (
      <Field label={t("reports.photo.label")}>
        <Photo uri={uri} label={t("reports.photo.name")} />
        <Button
          variant="outlined"
          icon="image-remove-outline"
          label={t("reports.photo.remove")}
          onPress={() => setPhoto(undefined)}
        />
      </Field>
    );
  }

  return (
    <Field
      label={t("reports.photo.label")}
      error={problem === "unreadable" && t("reports.photo.unreadable")}
    >
      {isBusy ? (
        <Card isPadded>
          <Spinner />
        </Card>
      ) : (
        <Card>
          <ListRow
            icon="camera-plus-outline"
            title={t("reports.photo.camera")}
            onPress={takePhoto}
          />
          <ListRow
            icon="image-outline"
            title={t("reports.photo.library")}
            onPress={choosePhoto}
          />
        </Card>
      )}
      {problem === "cameraDenied" && (
        <CameraDeniedNotice message={t("reports.photo.cameraDenied")} />
      )}
    </Field>
  );
}
