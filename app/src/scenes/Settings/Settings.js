import { useTranslation } from "react-i18next";
import { Avatar } from "~/components/Avatar";
import { Card } from "~/components/Card";
import { LanguageControl } from "~/components/LanguageControl";
import { ListRow } from "~/components/ListRow";
import { SectionTitle } from "~/components/SectionTitle";
import { Text } from "~/components/Text";
import { TrackingHistoryLinks } from "~/containers/TrackingHistoryLinks";
import { useServices } from "~/hooks/useServices";
import { useUser } from "~/hooks/useUser";
import { Screen } from "~/layout/Screen";
import { CallbackNumberRow } from "./CallbackNumberRow";
import { ExportMyDataRow } from "./ExportMyDataRow";
import { FollowedCountries } from "./FollowedCountries";
import { Permissions } from "./Permissions";
import { PlanFeatures } from "./PlanFeatures";
import { SignOutButton } from "./SignOutButton";

export function Settings({ navigation }) {
  const { t, i18n } = useTranslation();
  const { profile, platform } = useServices();
  const user = useUser();
  const isTraveller = user.role === "traveller";

  return (
    <Screen title={t("common.settings")}>
      <Card>
        <ListRow
          leading={<Avatar name={user.displayName} />}
          title={user.displayName}
          subtitle={user.email}
        >
          <Text variant="caption">{user.organisation.name}</Text>
        </ListRow>
        {isTraveller && <CallbackNumberRow />}
      </Card>

      <SectionTitle title={t("settings.language")} />
      <LanguageControl
        label={t("settings.language")}
        value={i18n.language}
        onChange={profile.setLanguage}
      />

      {isTraveller && (
        <>
          <FollowedCountries />
          <PlanFeatures />
          <Permissions />
        </>
      )}

      <SectionTitle title={t("settings.account")} />
      <Card>
        <ListRow
          icon="key-outline"
          title={t("passwords.change.title")}
          onPress={() => navigation.navigate("ChangePassword")}
        />
        {isTraveller && (
          <ListRow
            icon="alert-outline"
            title={t("reports.mine.title")}
            onPress={() => navigation.navigate("MyReports")}
          />
        )}
        <ExportMyDataRow />
      </Card>
      {isTraveller && <TrackingHistoryLinks />}

      <SectionTitle title={t("settings.about")} />
      <Card>
        <ListRow
          icon="database-outline"
          title={t("settings.credits")}
          onPress={() => navigation.navigate("Credits")}
        />
        <ListRow
          icon="information-outline"
          title={t("settings.version", { version: platform.appVersion })}
        />
      </Card>

      <SignOutButton />
    </Screen>
  );
}
