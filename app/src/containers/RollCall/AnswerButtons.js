import { useTranslation } from "react-i18next";
import { Button } from "~/components/Button";
import { Text } from "~/components/Text";
import { APPEARANCE_BY_STATUS } from "./statusAppearance";

/**
 * A button for each of `statuses`.
 * @param {boolean} [props.isConfirmation] the answer was already chosen in a mail
 */
export function AnswerButtons({ statuses, isConfirmation, isBusy, onAnswer }) {
  const { t } = useTranslation();

  function formatLabel(status) {
    const answer = t(`rollCalls.answers.${status}`);
    return isConfirmation ? t("rollCalls.link.confirm", { answer }) : answer;
  }

  return (
    <>
      {statuses.map((status) => (
        <Button
          key={status}
          {...APPEARANCE_BY_STATUS[status]}
          variant={
            status === "not_there" && !isConfirmation ? "outlined" : "filled"
          }
          label={formatLabel(status)}
          disabled={isBusy}
          onPress={() => onAnswer(status)}
        />
      ))}
      {statuses.includes("need_help") && (
        <Text variant="caption">{t("rollCalls.prompt.positionHint")}</Text>
      )}
    </>
  );
}
