import { getCountryName } from "@portolan/rules/countries/names.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "~/components/Card";
import { CountryFlag } from "~/components/CountryFlag";
import { IconButton } from "~/components/IconButton";
import { ListRow } from "~/components/ListRow";
import { SectionTitle } from "~/components/SectionTitle";
import { CountryPicker } from "~/containers/CountryPicker";
import { useAction } from "~/hooks/useAction";
import { useServices } from "~/hooks/useServices";
import { useUser } from "~/hooks/useUser";

export function FollowedCountries() {
  const { t, i18n } = useTranslation();
  const { profile } = useServices();
  const codes = useUser().followedCountries;
  const [isPicking, setIsPicking] = useState(false);
  const following = useAction(profile.followCountries);
  const unfollowing = useAction(profile.unfollowCountry);
  const isBusy = following.isBusy || unfollowing.isBusy;

  return (
    <>
      <SectionTitle title={t("settings.followed.title")} />
      <Card>
        {codes.map((code) => {
          const country = getCountryName(code, i18n.language);
          return (
            <ListRow
              key={code}
              title={country}
              leading={<CountryFlag country={code} size={20} />}
              trailing={
                <IconButton
                  icon="close"
                  label={t("settings.followed.remove", { country })}
                  disabled={isBusy}
                  style={styles.remove}
                  onPress={() => unfollowing.run(code)}
                />
              }
            />
          );
        })}
        <ListRow
          icon="plus"
          title={t("settings.followed.add")}
          subtitle={t("settings.followed.hint")}
          disabled={isBusy}
          onPress={() => setIsPicking(true)}
        />
      </Card>
      {isPicking && (
        <CountryPicker
          onSelect={(code) => following.run([code])}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ remove: { margin: -12 } });
