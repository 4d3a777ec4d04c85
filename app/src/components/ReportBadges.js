import { useTranslation } from "react-i18next";
import { ICON_BY_ALERT_SEVERITY } from "./AlertSeverity";
import { Badge } from "./Badge";

export const ICON_BY_REPORT_CATEGORY = {
  theft: "bag-personal-off",
  unrest: "bullhorn",
  natural_event: "weather-hurricane",
  medical: "medical-bag",
  other: "dots-horizontal",
};

const BADGE_BY_STATUS = {
  queued: { tone: "warning", icon: "clock-outline" },
  sent: { tone: "info", icon: "check" },
  toReview: { tone: "warning", icon: "eye-outline" },
  reviewed: { tone: "success", icon: "check-all" },
  rejected: { tone: "error", icon: "alert-circle-outline" },
};

/** The `icon` and `tone` of a report's tile and map marker. */
export const getReportAppearance = ({ category, severity }) => ({
  icon: ICON_BY_REPORT_CATEGORY[category],
  tone: `severity${severity}`,
});

/** "Unrest · Serious" */
export const formatReportTitle = (t, { category, severity }) =>
  `${t(`reports.category.${category}`)} · ${t(`reports.severity.${severity}`)}`;

/** @param {boolean} [props.isForReviewer] words "sent" as work left to do */
export function ReportStatusBadge({ status, isForReviewer }) {
  const { t } = useTranslation();
  const key = isForReviewer && status === "sent" ? "toReview" : status;
  return <Badge label={t(`reports.status.${key}`)} {...BADGE_BY_STATUS[key]} />;
}

export function ReportSeverityBadge({ severity }) {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`reports.severity.${severity}`)}
      icon={ICON_BY_ALERT_SEVERITY[severity]}
      tone={`severity${severity}`}
    />
  );
}
