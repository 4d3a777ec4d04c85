import { formatPhone } from "@portolan/rules/accounts.js";
import { useTranslation } from "react-i18next";
import { Icon } from "~/components/Icon";
import { Text } from "~/components/Text";
import { Touchable } from "~/components/Touchable";
import { useCallAssistance } from "~/hooks/useCallAssistance";
import { defineStyles } from "~/theme/defineStyles";
import { RADIUS } from "~/theme/metrics";
import { useTheme } from "~/theme/useTheme";

export function CallButton({ assistancePhone }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tones } = useTheme();
  const callAssistance = useCallAssistance();
  return (
    <Touchable style={styles.button} onPress={callAssistance}>
      <Icon name="phone" size={48} color={tones.assistance.text} />
      <Text variant="title" style={styles.label}>
        {t("assistance.contact.call")}
      </Text>
      <Text style={styles.label}>{formatPhone(assistancePhone)}</Text>
    </Touchable>
  );
}

const useStyles = defineStyles(({ tones }) => ({
  button: {
    alignItems: "center",
    gap: 2,
    paddingHorizontal: 12,
    paddingVertical: 22,
    borderRadius: RADIUS.action,
    backgroundColor: tones.assistance.background,
  },
  label: { color: tones.assistance.text, textAlign: "center" },
}));
