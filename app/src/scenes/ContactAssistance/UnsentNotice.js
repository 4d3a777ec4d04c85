import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Notice } from "~/components/Notice";
import { useOutboxItems } from "~/hooks/useOutboxItems";

/** Says so when a message or call ping has failed to reach assistance. */
export function UnsentNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = useOutboxItems("message");

  if (items.some(({ status }) => status === "rejected")) {
    return (
      <Notice
        tone="error"
        message={t("assistance.contact.rejected.message")}
        action={{
          label: t("assistance.contact.rejected.action"),
          onPress: () => navigation.navigate("AssistanceConversation"),
        }}
      />
    );
  }
  if (!items.some(({ attempts }) => attempts > 0)) return null;
  return (
    <Notice
      icon="clock-outline"
      title={t("assistance.contact.waiting.title")}
      message={t("assistance.contact.waiting.message")}
    />
  );
}
