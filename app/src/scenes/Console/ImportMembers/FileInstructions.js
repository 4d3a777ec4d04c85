import { useTranslation } from "react-i18next";
import { Card } from "~/components/Card";
import { IconTile } from "~/components/IconTile";
import { ListRow } from "~/components/ListRow";
import { SectionTitle } from "~/components/SectionTitle";
import { Text } from "~/components/Text";
import { useAction } from "~/hooks/useAction";
import { useServices } from "~/hooks/useServices";

// Without it Excel does not read the file as UTF-8.
const BYTE_ORDER_MARK = "\uFEFF";

const ICON_BY_COLUMN_GROUP = {
  identity: "account-outline",
  role: "badge-account-outline",
  locale: "web",
  phone: "phone-outline",
  features: "toggle-switch-outline",
};

export function FileInstructions() {
  const { t } = useTranslation();
  const { fileExchange } = useServices().platform;

  const saveTemplate = useAction(() =>
    fileExchange.saveFile({
      name: t("members.import.template.fileName"),
      mimeType: "text/csv",
      bytes: new TextEncoder().encode(
        `${BYTE_ORDER_MARK}${t("members.import.template.header")}\r\n`,
      ),
    }),
  );

  return (
    <>
      <Text>{t("members.import.introduction")}</Text>
      <Card>
        <ListRow
          leading={<IconTile icon="file-download-outline" />}
          title={t("members.import.template.title")}
          subtitle={t("members.import.template.hint")}
          onPress={saveTemplate.run}
        />
      </Card>
      <SectionTitle title={t("members.import.columnsTitle")} />
      <Card>
        {Object.entries(ICON_BY_COLUMN_GROUP).map(([group, icon]) => (
          <ListRow
            key={group}
            icon={icon}
            title={t(`members.import.columns.${group}.title`)}
            subtitle={t(`members.import.columns.${group}.hint`)}
          />
        ))}
      </Card>
      <Text variant="caption">{t("members.import.existingMembers")}</Text>
    </>
  );
}
