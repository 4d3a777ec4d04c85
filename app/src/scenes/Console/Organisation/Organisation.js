import { formatPhone } from "@portolan/rules/accounts.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "~/components/Card";
import { IconTile } from "~/components/IconTile";
import { ListRow } from "~/components/ListRow";
import { SectionTitle } from "~/components/SectionTitle";
import { RecentAuditEntries } from "~/containers/RecentAuditEntries";
import { useUser } from "~/hooks/useUser";
import { PreviewPanes } from "~/layout/PreviewPanes";
import { Screen } from "~/layout/Screen";
import { MailStatus } from "./MailStatus";
import { MissingRoleNotice } from "./MissingRoleNotice";
import { OrganisationDialog } from "./OrganisationDialog";

export function Organisation({ navigation }) {
  const { t } = useTranslation();
  const { organisation } = useUser();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <Screen title={t("organisation.title")} layout="full">
      <PreviewPanes preview={<RecentAuditEntries />}>
        <MissingRoleNotice role="operator" />
        <MissingRoleNotice role="watcher" />
        <SectionTitle
          title={t("organisation.details")}
          action={{
            label: t("common.edit"),
            onPress: () => setIsEditing(true),
          }}
        />
        <Card>
          <ListRow
            leading={<IconTile icon="office-building" tone="primary" />}
            title={organisation.name}
            subtitle={t("organisation.nameHint")}
          />
          <ListRow
            leading={<IconTile icon="phone" tone="assistance" />}
            title={formatPhone(organisation.assistancePhone)}
            subtitle={t("organisation.assistancePhoneHint")}
          />
        </Card>
        <Card>
          <ListRow
            leading={<IconTile icon="map-marker-multiple" />}
            title={t("places.admin.title")}
            subtitle={t("organisation.placesHint")}
            onPress={() => navigation.navigate("Places")}
          />
        </Card>
        <SectionTitle title={t("organisation.mail.title")} />
        <MailStatus />
      </PreviewPanes>
      {isEditing && (
        <OrganisationDialog
          organisation={organisation}
          onDismiss={() => setIsEditing(false)}
        />
      )}
    </Screen>
  );
}
