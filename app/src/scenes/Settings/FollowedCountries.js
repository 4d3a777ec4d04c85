import {
  getCountryFlag,
  getCountryName,
} from "@portolan/rules/countries/names.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "~/components/Card";
import { IconButton } from "~/components/IconButton";
import { ListRow } from "~/components/ListRow";
import { SectionTitle } from "~/components/SectionTitle";
import { Text } from "~/components/Text";
import { CountryPicker } from "~/containers/CountryPicker";
import { useAction } from "~/hooks/useAction";
import { useServices } from "~/hooks/useServices";
import { useUser } from "~/hooks/useUser";

export function FollowedCountries() {
  const { t, i18n } = useTranslation();
  const { profile } = useServices();
  const codes = useUser().followedCountries;
  const [isPicking, setIsPicking] = useState(false);
  const { run: saveCodes, isBusy } = useAction((followedCountries) =>
    profile.update({ followedCountries }),
  );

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
              leading={
                <Text aria-hidden variant="heading">
                  {getCountryFlag(code)}
                </Text>
              }
              trailing={
                <IconButton
                  icon="close"
                  label={t("settings.followed.remove", { country })}
                  disabled={isBusy}
                  onPress={() => saveCodes(codes.filter((it) => it !== code))}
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
          onSelect={(code) => saveCodes([...codes, code])}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
