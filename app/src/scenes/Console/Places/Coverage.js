import {
  getCountryName,
  searchCountries,
} from "@portolan/rules/countries/names.js";
import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { Badge } from "~/components/Badge";
import { CountryFlag } from "~/components/CountryFlag";
import { EmptyState } from "~/components/EmptyState";
import { ListRow } from "~/components/ListRow";
import { QueryPlaceholder } from "~/components/QueryPlaceholder";
import { Row } from "~/components/Row";
import { SearchField } from "~/components/SearchField";
import { APPEARANCE_BY_PLACE_TYPE } from "~/containers/Places/placeAppearance";
import { useApiQuery } from "~/hooks/useApiQuery";

const COVERAGE_QUERY = {
  queryKey: ["places", "coverage"],
  path: "/places/coverage",
  select: ({ items }) =>
    Object.fromEntries(items.map((item) => [item.country, item])),
};

function CoverageRow({ country, missingTypes }) {
  const { t, i18n } = useTranslation();
  return (
    <ListRow
      leading={<CountryFlag country={country} />}
      title={getCountryName(country, i18n.language)}
      subtitle={
        missingTypes.length > 0 ? t("places.admin.coverage.missing") : null
      }
    >
      <Row style={styles.badges}>
        {missingTypes.length === 0 && (
          <Badge
            tone="success"
            icon="check"
            label={t("places.admin.coverage.complete")}
          />
        )}
        {missingTypes.map((type) => (
          <Badge
            key={type}
            icon={APPEARANCE_BY_PLACE_TYPE[type].icon}
            label={t(`places.typesPlural.${type}`)}
          />
        ))}
      </Row>
    </ListRow>
  );
}

export function Coverage() {
  const { t, i18n } = useTranslation();
  const query = useApiQuery(COVERAGE_QUERY);
  const [text, setText] = useState("");
  if (!query.data) return <QueryPlaceholder query={query} />;

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t("map.countries.search")}
          value={text}
          onChange={setText}
        />
      </View>
      <FlashList
        key={text}
        tabIndex={0}
        data={searchCountries(text, i18n.language).map(
          (code) => query.data[code],
        )}
        keyExtractor={(item) => item.country}
        renderItem={({ item }) => <CoverageRow {...item} />}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            icon="earth-off"
            title={t("map.countries.noMatch")}
            message={t("map.countries.noMatchHint")}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: 16, paddingBottom: 12 },
  badges: { gap: 4, marginTop: 4 },
});
