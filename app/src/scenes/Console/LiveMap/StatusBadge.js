import { useTranslation } from "react-i18next";
import { Badge } from "~/components/Badge";

export function StatusBadge({ status: { labelKey, icon, badgeTone } }) {
  const { t } = useTranslation();
  return <Badge label={t(labelKey)} icon={icon} tone={badgeTone} />;
}
