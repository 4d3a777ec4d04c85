import {
  getCountryName,
  searchCountries,
} from "@portolan/rules/countries/names.js";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { CountryFlag } from "~/components/CountryFlag";
import { Dialog } from "~/components/Dialog";
import { EmptyState } from "~/components/EmptyState";
import { Icon } from "~/components/Icon";
import { ListRow } from "~/components/ListRow";
import { PagedList } from "~/components/PagedList";
import { SearchField } from "~/components/SearchField";

function CountryRow({ code, isSelected, onPress }) {
  const { i18n } = useTranslation();
  return (
    <ListRow
      title={getCountryName(code, i18n.language)}
      leading={<CountryFlag country={code} />}
      trailing={isSelected ? <Icon name="check" color="link" /> : null}
      isSelected={isSelected}
      style={styles.row}
      onPress={onPress}
    />
  );
}

/**
 * A searchable list of countries in a dialog, shown while it is mounted.
 * A choice calls `onSelect(code)`, then `onDismiss`.
 * @param {string|null} [props.value] the current country, listed first
 */
export function CountryPicker({ title, value, onSelect, onDismiss }) {
  const { t, i18n } = useTranslation();
  const [query, setQuery] = useState("");
  const codes = useMemo(() => {
    const matches = searchCountries(query, i18n.language);
    return value && !query ? [...new Set([value, ...matches])] : matches;
  }, [query, value, i18n.language]);

  function selectCountry(code) {
    onSelect(code);
    onDismiss();
  }

  return (
    <Dialog
      isList
      title={title ?? t("map.countries.choose")}
      onDismiss={onDismiss}
    >
      <View style={styles.search}>
        <SearchField
          autoFocus
          label={t("map.countries.search")}
          value={query}
          onChange={setQuery}
          onSubmitEditing={() => query && codes[0] && selectCountry(codes[0])}
        />
      </View>
      <Divider />
      <PagedList
        // Each search starts at the top of its results.
        key={query}
        query={{ data: codes }}
        keyExtractor={(code) => code}
        hasDividers={false}
        renderRow={(code) => (
          <CountryRow
            code={code}
            isSelected={code === value}
            onPress={() => selectCountry(code)}
          />
        )}
        emptyState={
          <EmptyState
            icon="earth-off"
            title={t("map.countries.noMatch")}
            message={t("map.countries.noMatchHint")}
          />
        }
      />
      <Divider />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: 20, paddingBottom: 12 },
  row: { minHeight: 52, paddingHorizontal: 20 },
});
