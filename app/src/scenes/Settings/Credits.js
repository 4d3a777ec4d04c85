import { useTranslation } from "react-i18next";
import { DataCredits } from "~/containers/DataCredits";
import { Screen } from "~/layout/Screen";

export function Credits() {
  const { t } = useTranslation();
  return (
    <Screen title={t("settings.credits")}>
      <DataCredits />
    </Screen>
  );
}
