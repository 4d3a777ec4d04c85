import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/Button";
import { SendPositionButton } from "~/containers/RollCall/SendPositionButton";
import { useAssistancePhone } from "~/hooks/useAssistancePhone";
import { useCallAssistance } from "~/hooks/useCallAssistance";
import { useServices } from "~/hooks/useServices";

/** What a traveller can do after answering "I need help". */
export function HelpActions({
  rollCall: { id, caseId, hasPosition, isUnsent },
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sendAnswer } = useServices().rollCalls;
  const hasAssistance = useAssistancePhone() !== null;
  const callAssistance = useCallAssistance();

  return (
    <>
      {!hasPosition && !isUnsent && (
        <SendPositionButton onPosition={() => sendAnswer(id, "need_help")} />
      )}
      {hasAssistance && (
        <Button
          tone="assistance"
          icon="phone"
          label={t("assistance.contact.call")}
          onPress={callAssistance}
        />
      )}
      {hasAssistance && caseId && (
        <Button
          tone="message"
          icon="message-text"
          label={t("rollCalls.prompt.writeToAssistance")}
          onPress={() =>
            navigation.navigate("AssistanceConversation", { id: caseId })
          }
        />
      )}
      <Button
        variant={hasAssistance ? "outlined" : "filled"}
        tone="assistance"
        icon="phone-alert-outline"
        label={t("rollCalls.prompt.emergencyNumbers")}
        onPress={() => navigation.navigate("EmergencyCard")}
      />
    </>
  );
}
