import { getCountryName } from "@portolan/rules/countries/names.js";
import { getRollCallMessage } from "@portolan/rules/rollCalls.js";
import { useTranslation } from "react-i18next";
import { Notice } from "~/components/Notice";
import { Text } from "~/components/Text";
import { CsvExportButton } from "~/containers/CsvExportButton";
import { CountryHeading } from "~/containers/RollCall/CountryHeading";
import { useFormat } from "~/i18n/useFormat";

export function BoardHeader({ rollCall }) {
  const { t, i18n } = useTranslation();
  const { formatDateTime } = useFormat();
  const { id, country, counts, startedAt, closedAt } = rollCall;
  const formatEvent = (timestamp, watcherName) =>
    [formatDateTime(timestamp), watcherName].filter(Boolean).join(" · ");
  const headcount = t("rollCalls.people.count", { count: counts.total });

  return (
    <>
      <CountryHeading
        country={country}
        subtitle={`${headcount} · ${formatEvent(startedAt, rollCall.startedByName)}`}
        trailing={
          <CsvExportButton
            label={t("rollCalls.board.export")}
            path={`/roll-calls/${id}/export`}
            fileName={t("rollCalls.board.exportFileName", {
              country: getCountryName(country, i18n.language),
              date: startedAt.slice(0, 10),
            })}
          />
        }
      />
      <Text>{getRollCallMessage(rollCall, i18n.language)}</Text>
      {closedAt && (
        <Notice
          tone="neutral"
          icon="lock-outline"
          title={t("rollCalls.list.closed")}
          message={formatEvent(closedAt, rollCall.closedByName)}
        />
      )}
    </>
  );
}
