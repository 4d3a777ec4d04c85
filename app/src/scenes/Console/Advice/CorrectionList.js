import { formatPhone } from "@portolan/rules/accounts.js";
import { getCountryName } from "@portolan/rules/countries/names.js";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/Button";
import { Card } from "~/components/Card";
import { CountryFlag } from "~/components/CountryFlag";
import { ListRow } from "~/components/ListRow";
import { QueryPlaceholder } from "~/components/QueryPlaceholder";
import { SectionTitle } from "~/components/SectionTitle";
import { Text } from "~/components/Text";
import { CountryPicker } from "~/containers/CountryPicker";
import { useApiQuery } from "~/hooks/useApiQuery";
import { ScrollColumn } from "~/layout/Column";
import { CORRECTIONS_QUERY } from "~/stores/createEmergencyNumbers";

/** The countries whose emergency numbers the organisation has corrected. */
export function CorrectionList() {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const query = useApiQuery(CORRECTIONS_QUERY);
  const [isPicking, setIsPicking] = useState(false);
  const openEditor = (country) =>
    navigation.navigate("EmergencyNumberEditor", { country });

  return (
    <ScrollColumn>
      <Card isPadded>
        <Text>{t("sheets.numbers.intro")}</Text>
        <Button
          icon="earth"
          label={t("map.countries.choose")}
          onPress={() => setIsPicking(true)}
        />
      </Card>
      {!query.data && <QueryPlaceholder query={query} />}
      {query.data?.items.length > 0 && (
        <>
          <SectionTitle title={t("sheets.numbers.corrected")} />
          <Card>
            {query.data.items.map(({ country, numbers }) => (
              <ListRow
                key={country}
                leading={<CountryFlag country={country} />}
                title={getCountryName(country, i18n.language)}
                subtitle={numbers
                  .map(({ number }) => formatPhone(number))
                  .join(" · ")}
                onPress={() => openEditor(country)}
              />
            ))}
          </Card>
        </>
      )}
      {isPicking && (
        <CountryPicker
          onSelect={openEditor}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </ScrollColumn>
  );
}
