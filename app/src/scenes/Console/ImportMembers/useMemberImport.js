import { MAX_MEMBER_FILE_BYTES } from "@portolan/rules/members.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAction } from "~/hooks/useAction";
import { useMemberApi } from "~/hooks/useMemberApi";
import { useServices } from "~/hooks/useServices";
import { useFormat } from "~/i18n/useFormat";

/**
 * The steps of an import: choose a file, preview it, apply it.
 * `upload` is null, or `{file, report, isApplied}` with the server's report.
 */
export function useMemberImport() {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  const { platform } = useServices();
  const memberApi = useMemberApi();
  const [upload, setUpload] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);

  function showError(error) {
    const { reason, line, heading } = error.details ?? {};
    const key = error.code === "too_large" ? error.code : reason;
    setErrorMessage(
      key
        ? t(`members.import.fileErrors.${key}`, { line, heading })
        : formatError(error),
    );
  }

  const preview = useAction(async (file) => {
    setUpload(null);
    setErrorMessage(null);
    if (file.bytes.length > MAX_MEMBER_FILE_BYTES) {
      showError({ code: "too_large" });
      return;
    }
    const report = await memberApi.previewFile(file.bytes);
    setUpload({ file, report, isApplied: false });
  }, showError);

  const apply = useAction(async () => {
    setErrorMessage(null);
    const report = await memberApi.importFile(upload.file.bytes);
    setUpload({ ...upload, report, isApplied: true });
  }, showError);

  async function chooseFile() {
    const file = await platform.fileExchange.pickFile().catch(showError);
    if (file) await preview.run(file);
  }

  return {
    upload,
    errorMessage,
    chooseFile,
    applyFile: apply.run,
    isPreviewing: preview.isBusy,
    isApplying: apply.isBusy,
  };
}
