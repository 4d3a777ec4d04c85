import { useTranslation } from "react-i18next";
import { FailureScreen } from "~/layout/FailureScreen";
import { SplashScreen } from "~/layout/SplashScreen";

/** Stands in for scenes while the `query` of useRoleRoutes has no data. */
export function RoutesPlaceholder({ query: { error, refetch } }) {
  const { t } = useTranslation();
  if (!error) return <SplashScreen />;
  return (
    <FailureScreen
      icon="cloud-off-outline"
      title={t("common.loadFailed")}
      message={t("common.errors.unreachable")}
      onRetry={refetch}
    />
  );
}
