import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "~/components/Button";
import { Row } from "~/components/Row";
import { Text } from "~/components/Text";
import { useAction } from "~/hooks/useAction";
import { useIsWide } from "~/hooks/useIsWide";
import { useNow } from "~/hooks/useNow";
import { useServices } from "~/hooks/useServices";
import { useUser } from "~/hooks/useUser";
import { useFormat } from "~/i18n/useFormat";
import { MAX_BAR_FONT_SCALE } from "~/theme/metrics";
import { CloseCaseDialog } from "./CloseCaseDialog";
import { HandOverDialog } from "./HandOverDialog";
import { useCaseRequest } from "./useCaseRequest";

function CaseSummary({ assistCase, isOwn }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { traveller, status, assigneeName, openedAt } = assistCase;
  const age = useFormat().formatAge(openedAt, useNow());
  const state =
    status === "in_progress" && !isOwn
      ? t("assistance.desk.assignedTo", { name: assigneeName })
      : t(`assistance.status.${status}`);

  return (
    <View style={styles.summary}>
      {isWide && (
        <Text variant="heading" role="heading" aria-level={2}>
          {traveller.displayName}
        </Text>
      )}
      <Text
        variant="caption"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        testID="case-summary"
      >
        {t("assistance.desk.summary", { state, age })}
      </Text>
    </View>
  );
}

function CaseActions({ assistCase, isOwn, lastSeenMessageId }) {
  const { t } = useTranslation();
  const { feedback } = useServices();
  const isWide = useIsWide();
  const change = useAction(useCaseRequest(assistCase.id));
  const [isHandingOver, setIsHandingOver] = useState(false);
  // Fixed when the dialog opens, since it hides the messages that arrive after.
  const [closingMessageId, setClosingMessageId] = useState(null);
  const { status, assignedTo, assigneeName } = assistCase;

  async function confirmTakeOver() {
    const isConfirmed = await feedback.confirm({
      title: t("assistance.takeOver.title"),
      message: t("assistance.takeOver.message", { name: assigneeName }),
      confirmLabel: t("assistance.actions.takeOver"),
    });
    if (isConfirmed) await change.run("assign", { takeOverFrom: assignedTo });
  }

  const renderButton = (name, onPress, variant = "outlined") => (
    <Button
      isCompact
      variant={variant}
      label={t(`assistance.actions.${name}`)}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      disabled={change.isBusy}
      style={!isWide && styles.narrowButton}
      onPress={onPress}
    />
  );
  const isOpen = status === "open";

  return (
    <Row style={!isWide && styles.narrowActions}>
      {isOpen && renderButton("take", () => change.run("assign"), "filled")}
      {isOpen || isOwn
        ? renderButton("handOver", () => setIsHandingOver(true))
        : renderButton("takeOver", confirmTakeOver)}
      {isOwn && renderButton("release", () => change.run("release"))}
      {renderButton(isWide ? "closeCase" : "close", () =>
        setClosingMessageId(lastSeenMessageId),
      )}
      {isHandingOver && (
        <HandOverDialog
          caseId={assistCase.id}
          onDismiss={() => setIsHandingOver(false)}
        />
      )}
      {closingMessageId && (
        <CloseCaseDialog
          assistCase={assistCase}
          lastSeenMessageId={closingMessageId}
          onDismiss={() => setClosingMessageId(null)}
        />
      )}
    </Row>
  );
}

export function CaseToolbar({ assistCase, lastSeenMessageId }) {
  const isOwn = assistCase.assignedTo === useUser()?.id;
  return (
    <Row style={styles.toolbar}>
      <CaseSummary assistCase={assistCase} isOwn={isOwn} />
      {assistCase.status !== "closed" && (
        <CaseActions
          assistCase={assistCase}
          isOwn={isOwn}
          lastSeenMessageId={lastSeenMessageId}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: 16, paddingVertical: 8 },
  summary: { flexGrow: 1, flexBasis: 200 },
  narrowActions: { width: "100%" },
  narrowButton: { flexGrow: 1, paddingHorizontal: 8 },
});
