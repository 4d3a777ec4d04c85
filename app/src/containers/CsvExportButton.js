import { MINUTE_MS } from "@portolan/rules/durations.js";
import { IconButton } from "~/components/IconButton";
import { useAction } from "~/hooks/useAction";
import { useServices } from "~/hooks/useServices";

const CSV_TYPE = "text/csv";

/** Downloads the CSV at the API's `path` and saves it as `fileName`. */
export function CsvExportButton({ label, path, params, fileName }) {
  const { api, platform } = useServices();
  const { run, isBusy } = useAction(async () => {
    const bytes = await api.get(path, {
      params,
      accept: CSV_TYPE,
      timeoutMs: MINUTE_MS,
    });
    await platform.fileExchange.saveFile({
      name: fileName,
      mimeType: CSV_TYPE,
      bytes,
    });
  });

  return (
    <IconButton
      color="link"
      icon="tray-arrow-down"
      label={label}
      disabled={isBusy}
      onPress={run}
    />
  );
}
