import { useTranslation } from "react-i18next";
import { Screen } from "~/layout/Screen";

export function Credits() {
  const { t } = useTranslation();
  return <Screen title={t("settings.credits")}></Screen>;
}
