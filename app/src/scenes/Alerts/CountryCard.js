import { getCountryName } from "@portolan/rules/countries/names.js";
import { useTranslation } from "react-i18next";
import { Card } from "~/components/Card";
import { CountryFlag } from "~/components/CountryFlag";
import { Icon } from "~/components/Icon";
import { IconTile } from "~/components/IconTile";
import { ListRow } from "~/components/ListRow";
import { SwitchRow } from "~/components/SwitchRow";
import { NotificationNotice } from "~/containers/NotificationNotice";
import { useAction } from "~/hooks/useAction";
import { useAlertInbox } from "~/hooks/useAlertInbox";
import { useServices } from "~/hooks/useServices";
import { useUser } from "~/hooks/useUser";

/** The country on screen, and whether the user is notified of its alerts. */
export function CountryCard({ country, onChangeCountry }) {
  const { t, i18n } = useTranslation();
  const { profile } = useServices();
  const isFollowed = useUser().followedCountries.includes(country);
  const isAlerted = useAlertInbox().countries.includes(country);
  const unfollowedState = isAlerted ? "visiting" : "off";

  const toggleFollowing = useAction(() =>
    isFollowed
      ? profile.unfollowCountry(country)
      : profile.followCountries([country]),
  );

  return (
    <>
      <Card>
        <ListRow
          title={getCountryName(country, i18n.language)}
          subtitle={t("alerts.changeCountry")}
          leading={<CountryFlag country={country} size={32} />}
          trailing={<Icon name="chevron-down" color="muted" />}
          onPress={onChangeCountry}
        />
        <SwitchRow
          title={t("alerts.following.title")}
          subtitle={t(
            `alerts.following.${isFollowed ? "on" : unfollowedState}`,
          )}
          leading={
            <IconTile icon={isFollowed ? "bell-ring" : "bell-outline"} />
          }
          value={isFollowed}
          disabled={toggleFollowing.isBusy}
          onChange={toggleFollowing.run}
        />
      </Card>
      {isAlerted && (
        <NotificationNotice message={t("alerts.notification.off")} />
      )}
    </>
  );
}
