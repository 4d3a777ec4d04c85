import { isReminderAllowed } from "@portolan/rules/rollCalls.js";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "~/components/Button";
import { Row } from "~/components/Row";
import { Text } from "~/components/Text";
import { useAction } from "~/hooks/useAction";
import { useNow } from "~/hooks/useNow";
import { useServices } from "~/hooks/useServices";
import { useFormat } from "~/i18n/useFormat";
import { ROLL_CALLS_KEY } from "~/stores/rollCalls/rollCallQueries";

/** Remind and Close, for an open roll call. */
export function BoardActions({ rollCall }) {
  const { t } = useTranslation();
  const { api, feedback, serverCache } = useServices();
  const { formatAge } = useFormat();
  const now = useNow();
  const { id, counts, remindedAt } = rollCall;

  const remindAction = useAction(async () => {
    await api.post(`/roll-calls/${id}/remind`);
    feedback.showMessage(t("rollCalls.board.reminded"));
    await serverCache.refresh(ROLL_CALLS_KEY);
  });

  const closeAction = useAction(async () => {
    const warnings = [
      counts.need_help > 0 &&
        t("rollCalls.closure.needHelp", { count: counts.need_help }),
      counts.waiting > 0 &&
        t("rollCalls.closure.waiting", { count: counts.waiting }),
    ].filter(Boolean);
    const isConfirmed = await feedback.confirm({
      title: t("rollCalls.closure.question"),
      message: [...warnings, t("rollCalls.closure.effect")].join(" "),
      confirmLabel: t("rollCalls.closure.action"),
      isDestructive: warnings.length > 0,
    });
    if (!isConfirmed) return;
    await api.post(`/roll-calls/${id}/close`);
    feedback.showMessage(t("rollCalls.closure.done"));
    await serverCache.refresh(ROLL_CALLS_KEY);
  });

  return (
    <>
      <Row>
        {counts.waiting > 0 && (
          <Button
            isCompact
            icon="bell-ring-outline"
            label={t("rollCalls.board.remind")}
            disabled={!isReminderAllowed(rollCall, now)}
            isBusy={remindAction.isBusy}
            style={styles.action}
            onPress={remindAction.run}
          />
        )}
        <Button
          isCompact
          variant="outlined"
          icon="lock-outline"
          label={t("rollCalls.closure.action")}
          isBusy={closeAction.isBusy}
          style={styles.action}
          onPress={closeAction.run}
        />
      </Row>
      {remindedAt && (
        <Text variant="caption">
          {t("rollCalls.board.lastReminder", {
            age: formatAge(remindedAt, now),
          })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, flexShrink: 1 } });
