import {
  getCountryName,
  searchCountries,
} from "@portolan/rules/countries/names.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "~/components/Card";
import { CountryFlag } from "~/components/CountryFlag";
import { EmptyState } from "~/components/EmptyState";
import { Icon } from "~/components/Icon";
import { ListRow } from "~/components/ListRow";
import { PagedList } from "~/components/PagedList";
import { QueryPlaceholder } from "~/components/QueryPlaceholder";
import { SearchField } from "~/components/SearchField";
import { useApiQuery } from "~/hooks/useApiQuery";

const COVERAGE_QUERY = {
  queryKey: ["places", "coverage"],
  path: "/places/coverage",
  select: ({ items }) =>
    Object.fromEntries(items.map((item) => [item.country, item])),
};

function CoverageRow({ country, missingTypes }) {
  const { t, i18n } = useTranslation();
  const isComplete = missingTypes.length === 0;
  const types = missingTypes
    .map((type) => t(`places.typesPlural.${type}`).toLowerCase())
    .join(", ");
  return (
    <ListRow
      leading={<CountryFlag country={country} />}
      title={getCountryName(country, i18n.language)}
      subtitle={
        isComplete
          ? t("places.admin.coverage.complete")
          : t("places.admin.coverage.missing", { types })
      }
      trailing={isComplete && <Icon name="check-circle" color="link" />}
    />
  );
}

export function Coverage() {
  const { t, i18n } = useTranslation();
  const query = useApiQuery(COVERAGE_QUERY);
  const [text, setText] = useState("");
  if (!query.data) return <QueryPlaceholder query={query} />;

  return (
    <>
      <SearchField
        label={t("map.countries.search")}
        value={text}
        onChange={setText}
      />
      <Card style={styles.list}>
        <PagedList
          key={text}
          tabIndex={0}
          query={{ data: searchCountries(text, i18n.language) }}
          keyExtractor={(country) => country}
          renderRow={(country) => <CoverageRow {...query.data[country]} />}
          emptyState={
            <EmptyState
              icon="earth-off"
              title={t("map.countries.noMatch")}
              message={t("map.countries.noMatchHint")}
            />
          }
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
