import { useTranslation } from "react-i18next";
import { Screen } from "~/layout/Screen";

export function Home() {
  const { t } = useTranslation();
  return <Screen title={t("common.appName")} />;
}
