import { MINUTE_MS } from "@portolan/rules/durations.js";
import { useTranslation } from "react-i18next";
import { ListRow } from "~/components/ListRow";
import { useAction } from "~/hooks/useAction";
import { useServices } from "~/hooks/useServices";

const MIME_TYPE = "application/json";
const EXPORT_TIMEOUT_MS = 3 * MINUTE_MS;

/** A Card row that saves everything the server holds on the user as a file. */
export function ExportMyDataRow() {
  const { t } = useTranslation();
  const { api, platform } = useServices();

  const { run, isBusy } = useAction(async () => {
    const bytes = await api.get("/me/export", {
      accept: MIME_TYPE,
      timeoutMs: EXPORT_TIMEOUT_MS,
    });
    await platform.fileExchange.saveFile({
      name: t("members.export.fileName"),
      mimeType: MIME_TYPE,
      bytes,
    });
  });

  return (
    <ListRow
      icon="download-outline"
      title={t("members.export.title")}
      subtitle={t(isBusy ? "members.export.preparing" : "members.export.hint")}
      aria-busy={isBusy}
      onPress={run}
    />
  );
}
