import {
  getAlertStatus,
  getOtherLocale,
  localizeAlert,
} from "@portolan/rules/alerts.js";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/Button";
import { Notice } from "~/components/Notice";
import { QueryPlaceholder } from "~/components/QueryPlaceholder";
import { Row } from "~/components/Row";
import { AlertCard } from "~/containers/AlertCard";
import { AlertFacts } from "~/containers/AlertFacts";
import { useAlert } from "~/hooks/useAlerts";
import { useConfirmedAction } from "~/hooks/useConfirmedAction";
import { useNow } from "~/hooks/useNow";
import { useServices } from "~/hooks/useServices";
import { ScrollColumn } from "~/layout/Column";

function AlertActions({ alertId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api, alerts, feedback } = useServices();

  const withdrawal = useConfirmedAction(
    {
      title: t("alerts.withdrawal.question"),
      message: t("alerts.withdrawal.consequence"),
      confirmLabel: t("alerts.withdrawal.confirm"),
    },
    async () => {
      alerts.applyAlert(await api.post(`/alerts/${alertId}/withdraw`));
      feedback.showMessage(t("alerts.withdrawal.done"));
    },
  );

  return (
    <Row>
      <Button
        isCompact
        variant="outlined"
        icon="pencil-outline"
        label={t("alerts.admin.correct")}
        onPress={() => navigation.navigate("AlertComposer", { alertId })}
      />
      <Button
        isCompact
        isDestructive
        variant="outlined"
        icon="cancel"
        label={t("alerts.withdrawal.action")}
        isBusy={withdrawal.isBusy}
        onPress={withdrawal.run}
      />
    </Row>
  );
}

/** An alert in each of its languages, with what its publisher can do to it. */
export function PublishedAlert({ id }) {
  const {
    t,
    i18n: { language },
  } = useTranslation();
  const query = useAlert(id);
  const now = useNow();
  const alert = query.data;
  if (!alert) return <QueryPlaceholder query={query} />;

  const status = getAlertStatus(alert, now);
  const isEnded = status !== "current";
  const versions = alert.translation
    ? [language, getOtherLocale(language)].map((locale) =>
        localizeAlert(alert, locale),
      )
    : [alert];
  return (
    <ScrollColumn tabIndex={0}>
      {isEnded && <Notice message={t(`alerts.ended.${status}`)} />}
      {!isEnded && alert.orgId && <AlertActions alertId={id} />}
      {versions.map((version) => (
        <AlertCard
          key={version.locale}
          alert={version}
          locale={version.locale}
          isEnded={isEnded}
        />
      ))}
      <AlertFacts alert={alert} />
    </ScrollColumn>
  );
}
