import { useTranslation } from "react-i18next";
import { Badge } from "~/components/Badge";

const BADGE_BY_STATUS = {
  active: { tone: "success", icon: "check" },
  invited: { tone: "info", icon: "email-outline" },
  deactivated: { tone: "neutral", icon: "cancel" },
};

export function MemberStatusBadge({ status }) {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`members.statuses.${status}`)}
      {...BADGE_BY_STATUS[status]}
    />
  );
}
