import { ANSWER_STATUSES } from "@portolan/rules/rollCalls.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/Button";
import { Notice } from "~/components/Notice";
import { Text } from "~/components/Text";
import { useAction } from "~/hooks/useAction";
import { useFormat } from "~/i18n/useFormat";
import { AnswerButtons } from "./AnswerButtons";
import { describeAnswer } from "./describeAnswer";
import { RollCallCard } from "./RollCallCard";

/**
 * Asks for an answer, then shows who has it and offers to change it.
 * @param {string} [props.proposedStatus] the answer chosen in a mail, to be confirmed
 * @param {(status: string) => Promise<void>} props.onAnswer
 * @param {import("react").ReactNode} [props.helpActions] shown after "I need help"
 */
export function AnswerForm({
  rollCall,
  proposedStatus,
  onAnswer,
  helpActions,
}) {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  const [step, setStep] = useState(proposedStatus ? "confirming" : "idle");
  const [error, setError] = useState(null);
  const { run, isBusy } = useAction(async (newStatus) => {
    setError(null);
    await onAnswer(newStatus);
    setStep("idle");
  }, setError);

  const { status, isUnsent, hasPosition } = rollCall;
  const isAnswered = status !== "waiting";
  const isConfirming = step === "confirming";
  const isChoosing = step === "choosing" || (step === "idle" && !isAnswered);
  return (
    <RollCallCard rollCall={rollCall}>
      {isAnswered && <Notice {...describeAnswer(rollCall, t)} />}
      {status === "need_help" && !isUnsent && (
        <Text variant="caption">
          {t(
            hasPosition
              ? "rollCalls.prompt.positionSent"
              : "rollCalls.prompt.positionMissing",
          )}
        </Text>
      )}
      {status === "need_help" && !isChoosing && helpActions}
      {error && (
        <Notice
          tone="error"
          title={t("rollCalls.prompt.failed")}
          message={formatError(error)}
        />
      )}
      {(isChoosing || isConfirming) && (
        <AnswerButtons
          statuses={isConfirming ? [proposedStatus] : ANSWER_STATUSES}
          isConfirmation={isConfirming}
          isBusy={isBusy}
          onAnswer={run}
        />
      )}
      {isChoosing && isAnswered && (
        <Button
          variant="text"
          label={t("common.cancel")}
          disabled={isBusy}
          onPress={() => setStep("idle")}
        />
      )}
      {!isChoosing && (
        <Button
          variant="text"
          label={t(
            isConfirming
              ? "rollCalls.link.chooseAnother"
              : "rollCalls.prompt.change",
          )}
          disabled={isBusy}
          onPress={() => setStep("choosing")}
        />
      )}
    </RollCallCard>
  );
}
