import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Card } from "~/components/Card";
import { IconTile } from "~/components/IconTile";
import { ListRow } from "~/components/ListRow";
import { useAnnouncement } from "~/components/useAnnouncement";
import { AnswerForm } from "~/containers/RollCall/AnswerForm";
import { describeAnswer } from "~/containers/RollCall/describeAnswer";
import { APPEARANCE_BY_STATUS } from "~/containers/RollCall/statusAppearance";
import { useOwnRollCalls } from "~/hooks/useOwnRollCalls";
import { useServices } from "~/hooks/useServices";

const UNSENT_APPEARANCE = { tone: "report", icon: "cloud-upload-outline" };

function AnswerSummary({ rollCall }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, message } = describeAnswer(rollCall, t);
  useAnnouncement(`${title}. ${message}`);
  const appearance = rollCall.isUnsent
    ? UNSENT_APPEARANCE
    : APPEARANCE_BY_STATUS[rollCall.status];
  return (
    <Card aria-live="polite">
      <ListRow
        title={title}
        subtitle={message}
        leading={<IconTile {...appearance} />}
        onPress={() => navigation.navigate("MyRollCalls")}
      />
    </Card>
  );
}

/** Each open roll call: its question until it is answered, then one row. */
export function RollCallPrompt() {
  const { sendAnswer } = useServices().rollCalls;
  return useOwnRollCalls().rollCalls.map((rollCall) =>
    rollCall.status === "waiting" ? (
      <AnswerForm
        key={rollCall.id}
        rollCall={rollCall}
        onAnswer={(status) => sendAnswer(rollCall.id, status)}
      />
    ) : (
      <AnswerSummary key={rollCall.id} rollCall={rollCall} />
    ),
  );
}
