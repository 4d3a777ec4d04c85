import { SECOND_MS } from "@portolan/rules/durations.js";
import { isStale } from "@portolan/rules/tracking.js";
import { useTranslation } from "react-i18next";
import { Card } from "~/components/Card";
import { StatRow } from "~/components/StatRow";
import { useNow } from "~/hooks/useNow";
import { useOutboxItems } from "~/hooks/useOutboxItems";
import { useTracking } from "~/hooks/useTracking";
import { useFormat } from "~/i18n/useFormat";

export function SessionStats({ trackingSession, batteryPct }) {
  const { t } = useTranslation();
  const { formatAge, formatNumber, formatPercent } = useFormat();
  const { health } = useTracking();
  const now = useNow(SECOND_MS);
  const queuedFixes = useOutboxItems("fix").find(
    ({ status }) => status === "queued",
  );
  const { lastFix, intervalMin, isIntervalForced } = trackingSession;

  const stats = [
    {
      label: t("tracking.session.lastFix"),
      value: lastFix
        ? formatAge(lastFix.recordedAt, now)
        : t("tracking.session.noFix"),
      color: isStale(trackingSession, now) ? "error" : "text",
    },
    health === "unsent" && queuedFixes
      ? {
          label: t("tracking.session.waiting"),
          value: formatNumber(queuedFixes.count),
        }
      : {
          label: t("tracking.session.interval"),
          value: t("common.units.minutes", { count: intervalMin }),
        },
    {
      label: t("tracking.session.battery"),
      value:
        batteryPct === null
          ? t("tracking.session.unknownBattery")
          : formatPercent(batteryPct),
      color: isIntervalForced ? "error" : "text",
    },
  ];
  return (
    <Card>
      <StatRow stats={stats} />
    </Card>
  );
}
