import { isReminderAllowed } from "@portolan/rules/rollCalls.js";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "~/components/Button";
import { Notice } from "~/components/Notice";
import { Row } from "~/components/Row";
import { Text } from "~/components/Text";
import { useAction } from "~/hooks/useAction";
import { useConfirmedAction } from "~/hooks/useConfirmedAction";
import { useIsWide } from "~/hooks/useIsWide";
import { useNow } from "~/hooks/useNow";
import { useServices } from "~/hooks/useServices";
import { useFormat } from "~/i18n/useFormat";
import { ROLL_CALLS_KEY } from "~/stores/rollCalls/rollCallQueries";

function RemindButton({ rollCall, style }) {
  const { t } = useTranslation();
  const { api, feedback, serverCache } = useServices();
  const now = useNow();
  const { run, isBusy } = useAction(async () => {
    await api.post(`/roll-calls/${rollCall.id}/remind`);
    feedback.showMessage(t("rollCalls.board.reminded"));
    await serverCache.refresh(ROLL_CALLS_KEY);
  });

  return (
    <Button
      isCompact
      icon="bell-ring-outline"
      label={t("rollCalls.board.remind", { count: rollCall.counts.waiting })}
      disabled={!isReminderAllowed(rollCall, now)}
      isBusy={isBusy}
      style={style}
      onPress={run}
    />
  );
}

function CloseButton({ rollCall: { id, counts }, style }) {
  const { t } = useTranslation();
  const { api, feedback, serverCache } = useServices();
  const warnings = [
    counts.need_help > 0 &&
      t("rollCalls.closure.needHelp", { count: counts.need_help }),
    counts.waiting > 0 &&
      t("rollCalls.closure.waiting", { count: counts.waiting }),
  ].filter(Boolean);

  const { run, isBusy } = useConfirmedAction(
    {
      title: t("rollCalls.closure.question"),
      message: [...warnings, t("rollCalls.closure.effect")].join(" "),
      confirmLabel: t("rollCalls.closure.action"),
      isDestructive: warnings.length > 0,
    },
    async () => {
      await api.post(`/roll-calls/${id}/close`);
      feedback.showMessage(t("rollCalls.closure.done"));
      await serverCache.refresh(ROLL_CALLS_KEY);
    },
  );

  return (
    <Button
      isCompact
      variant="outlined"
      icon="lock-outline"
      label={t("rollCalls.closure.action")}
      isBusy={isBusy}
      style={style}
      onPress={run}
    />
  );
}

/** Remind, Add and Close, for an open roll call. */
export function BoardActions({ rollCall, unaskedCount, onAddPeople }) {
  const { t } = useTranslation();
  const { formatAge } = useFormat();
  const isWide = useIsWide();
  const now = useNow();
  const { counts, remindedAt } = rollCall;
  const buttonStyle = !isWide && styles.narrowButton;

  return (
    <>
      {unaskedCount > 0 && (
        <Notice
          icon="account-alert-outline"
          message={t("rollCalls.unasked.notice", { count: unaskedCount })}
        />
      )}
      <Row>
        {counts.waiting > 0 && (
          <RemindButton
            rollCall={rollCall}
            style={!isWide && styles.fullWidth}
          />
        )}
        <Button
          isCompact
          variant="outlined"
          icon="account-plus-outline"
          label={t(isWide ? "rollCalls.addPeople" : "rollCalls.composer.add")}
          style={buttonStyle}
          onPress={onAddPeople}
        />
        <CloseButton rollCall={rollCall} style={buttonStyle} />
        {remindedAt && (
          <Text variant="caption">
            {t("rollCalls.board.lastReminder", {
              age: formatAge(remindedAt, now),
            })}
          </Text>
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  fullWidth: { width: "100%" },
  narrowButton: { flexGrow: 1 },
});
