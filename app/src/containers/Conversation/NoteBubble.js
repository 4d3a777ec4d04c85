import { useTranslation } from "react-i18next";
import { Text } from "~/components/Text";
import { useFormat } from "~/i18n/useFormat";
import { useTheme } from "~/theme/useTheme";
import { Bubble, BubbleFooter, BubbleLabel } from "./Bubble";

export function NoteBubble({ note: { authorName, text, createdAt } }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const tone = useTheme().tones.warning;
  return (
    <Bubble isOwnSide tone={tone}>
      <BubbleLabel icon="lock" color={tone.text}>
        {t("assistance.note.label")} ·{" "}
        {authorName ?? t("assistance.formerOperator")}
      </BubbleLabel>
      <Text selectable>{text}</Text>
      <BubbleFooter color="muted">{formatTime(createdAt)}</BubbleFooter>
    </Bubble>
  );
}
