import { formatPhone } from "@portolan/rules/accounts.js";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "~/components/Button";
import { Row } from "~/components/Row";
import { Text } from "~/components/Text";
import { useConfirmedAction } from "~/hooks/useConfirmedAction";
import { useDeviceActions } from "~/hooks/useDeviceActions";
import { useServices } from "~/hooks/useServices";

export function SessionActions({ session, onEnded }) {
  const { t } = useTranslation();
  const { api, feedback, watchedSessions } = useServices();
  const { dialNumber } = useDeviceActions();
  const { displayName: name, phone } = session.traveller;

  const endAction = useConfirmedAction(
    {
      title: t("liveMap.end.title"),
      message: t("liveMap.end.message", { name }),
      confirmLabel: t("liveMap.end.action"),
    },
    async () => {
      await api.post(`/sessions/${session.id}/end`);
      onEnded();
      feedback.showMessage(t("liveMap.end.done"));
      await watchedSessions.reload();
    },
  );

  return (
    <Row style={styles.actions}>
      {phone ? (
        <Button
          isCompact
          icon="phone"
          label={t("common.callNumber", { number: formatPhone(phone) })}
          style={styles.action}
          onPress={() => dialNumber(phone)}
        />
      ) : (
        <Text variant="caption" style={styles.action}>
          {t("liveMap.noPhone")}
        </Text>
      )}
      {session.stale && (
        <Button
          isCompact
          isDestructive
          variant="outlined"
          label={t("liveMap.end.action")}
          isBusy={endAction.isBusy}
          style={styles.action}
          onPress={endAction.run}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: 14, paddingBottom: 12 },
  action: { flexGrow: 1 },
});
