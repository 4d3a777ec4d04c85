import { useTranslation } from "react-i18next";
import { Card } from "~/components/Card";
import { EmptyState } from "~/components/EmptyState";
import { Icon } from "~/components/Icon";
import { ListRow } from "~/components/ListRow";
import { SectionTitle } from "~/components/SectionTitle";
import { useAction } from "~/hooks/useAction";
import { usePositionStatus } from "~/hooks/usePositionStatus";

const PRESET_NAMES = ["needHelp", "medical", "cannotTalk"];

/** An empty conversation, with first messages for a traveller who cannot type. */
export function Introduction({ onSend }) {
  const { t } = useTranslation();
  const positionStatus = usePositionStatus();
  const sendAction = useAction(onSend);
  const presetTexts = PRESET_NAMES.map((name) =>
    t(`assistance.presets.${name}`),
  );

  return (
    <>
      <EmptyState
        icon="message-text-outline"
        title={t("assistance.introduction.title")}
        message={t(`assistance.introduction.${positionStatus}`)}
      />
      <SectionTitle title={t("assistance.presets.title")} />
      <Card>
        {presetTexts.map((text) => (
          <ListRow
            key={text}
            title={text}
            trailing={<Icon name="send" size={20} color="link" />}
            onPress={() => sendAction.run(text)}
          />
        ))}
      </Card>
    </>
  );
}
