import { useTranslation } from "react-i18next";
import { Button } from "~/components/Button";
import { Notice } from "~/components/Notice";
import { Screen } from "~/layout/Screen";
import { MAX_BAR_FONT_SCALE } from "~/theme/metrics";
import { FileInstructions } from "./FileInstructions";
import { ImportReport } from "./ImportReport";
import { useMemberImport } from "./useMemberImport";

export function ImportMembers({ navigation }) {
  const { t } = useTranslation();
  const {
    upload,
    errorMessage,
    chooseFile,
    applyFile,
    isPreviewing,
    isApplying,
  } = useMemberImport();

  function getMainAction() {
    if (upload?.isApplied) {
      return { label: t("common.done"), onPress: () => navigation.goBack() };
    }
    const count = upload ? upload.report.created + upload.report.updated : 0;
    if (count > 0) {
      return {
        label: t("members.import.apply", { count }),
        isBusy: isApplying,
        onPress: applyFile,
      };
    }
    return {
      label: t("members.import.chooseFile"),
      icon: "file-upload-outline",
      isBusy: isPreviewing,
      onPress: chooseFile,
    };
  }

  return (
    <Screen
      title={t("members.import.title")}
      layout={upload ? "column" : "scroll"}
      footer={
        <>
          {errorMessage && (
            <Notice
              tone="error"
              message={errorMessage}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            />
          )}
          <Button {...getMainAction()} />
        </>
      }
    >
      {upload ? (
        <ImportReport
          upload={upload}
          isApplying={isApplying}
          onChooseFile={chooseFile}
        />
      ) : (
        <FileInstructions />
      )}
    </Screen>
  );
}
