import { getTownName } from "@portolan/rules/townNames.js";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, ScrollView, StyleSheet } from "react-native";
import { Button } from "~/components/Button";
import { searchMainTowns } from "~/geography/mainTowns";
import { useApiQuery } from "~/hooks/useApiQuery";
import { useDebouncedValue } from "~/hooks/useDebouncedValue";
import { getTownsQuery } from "~/stores/townQueries";

const MAX_SUGGESTIONS = 6;
const MIN_SERVER_QUERY_LENGTH = 2;

/** Bundled main towns at once, then the server's smaller ones when it answers. */
function useTownNames(country, text) {
  const { i18n } = useTranslation();
  const getName = (town) => getTownName(town, i18n.language);
  const bundledTowns = useMemo(
    () => searchMainTowns(text, { country }),
    [text, country],
  );
  const bundledNames = bundledTowns.map(getName);
  const debouncedText = useDebouncedValue(text);
  const { data } = useApiQuery({
    ...getTownsQuery(country, text),
    enabled:
      text === debouncedText &&
      text.length >= MIN_SERVER_QUERY_LENGTH &&
      !bundledNames.includes(text),
  });
  const serverNames = data?.map(getName) ?? [];
  return [...new Set([...bundledNames, ...serverNames])];
}

/** Towns of `country` that match `text`, until it is exactly one of them. */
export function TownSuggestions({ country, text, onSelect }) {
  const { t } = useTranslation();
  const names = useTownNames(country, text);
  if (names.length === 0 || names.includes(text)) return null;

  function selectTown(name) {
    Keyboard.dismiss();
    onSelect(name);
  }

  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t("trips.editor.suggestions")}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {names.slice(0, MAX_SUGGESTIONS).map((name) => (
        <Button
          key={name}
          isCompact
          tone="info"
          label={name}
          onPress={() => selectTown(name)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -16 },
  content: { gap: 8, paddingHorizontal: 16 },
});
