import { getAlertStatus, localizeAlert } from "@portolan/rules/alerts.js";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "~/components/Notice";
import { QueryPlaceholder } from "~/components/QueryPlaceholder";
import { Text } from "~/components/Text";
import { AlertCard } from "~/containers/AlertCard";
import { AlertFacts } from "~/containers/AlertFacts";
import { useAlert } from "~/hooks/useAlerts";
import { useNow } from "~/hooks/useNow";
import { useServices } from "~/hooks/useServices";
import { Screen } from "~/layout/Screen";
import { NextSteps } from "./NextSteps";

function AlertContent({ alert }) {
  const { t, i18n } = useTranslation();
  const { alerts } = useServices();
  const status = getAlertStatus(alert, useNow());
  const isEnded = status !== "current";
  const localizedAlert = localizeAlert(alert, i18n.language);
  const { locale } = localizedAlert;

  useEffect(() => alerts.markRead([alert]), [alerts, alert]);

  return (
    <>
      {isEnded && <Notice message={t(`alerts.ended.${status}`)} />}
      <AlertCard alert={localizedAlert} isEnded={isEnded} />
      {locale && locale !== i18n.language && (
        <Text variant="caption">{t("alerts.notTranslated")}</Text>
      )}
      <AlertFacts alert={localizedAlert} />
      {!isEnded && <NextSteps country={alert.country} />}
    </>
  );
}

export function AlertDetail({ route }) {
  const { t } = useTranslation();
  const query = useAlert(route.params.id);
  return (
    <Screen title={t("alerts.detailTitle")}>
      {query.data ? (
        <AlertContent alert={query.data} />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </Screen>
  );
}
