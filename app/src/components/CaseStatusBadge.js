import { useTranslation } from "react-i18next";
import { Badge } from "./Badge";

const TONE_BY_STATUS = {
  open: "assistance",
  in_progress: "info",
  closed: "neutral",
};

export function CaseStatusBadge({ status }) {
  const { t } = useTranslation();
  return (
    <Badge
      tone={TONE_BY_STATUS[status]}
      label={t(`assistance.status.${status}`)}
    />
  );
}
