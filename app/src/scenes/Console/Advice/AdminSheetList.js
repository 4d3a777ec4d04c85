import { matchesSearch } from "@portolan/rules/searchText.js";
import {
  ALL_COUNTRIES,
  SHEET_KINDS,
  SHEET_PHASES,
} from "@portolan/rules/sheets.js";
import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Divider } from "react-native-paper";
import { Badge } from "~/components/Badge";
import { Button } from "~/components/Button";
import { EmptyState } from "~/components/EmptyState";
import { IconTile } from "~/components/IconTile";
import { ListRow } from "~/components/ListRow";
import { QueryPlaceholder } from "~/components/QueryPlaceholder";
import { SearchField } from "~/components/SearchField";
import { Text } from "~/components/Text";
import { ICON_BY_SHEET_KIND } from "~/containers/Sheets/icons";
import { useSheetLabels } from "~/containers/Sheets/useSheetLabels";
import { useSelectedId } from "~/hooks/useSelectedId";
import { defineStyles } from "~/theme/defineStyles";

const getSection = (sheet) => (sheet.orgId ? "own" : "starter");

/** The sheets that match `search`: the organisation's first, then by country, phase and kind. */
function useSortedSheets(sheets, search) {
  const { getCountryLabel } = useSheetLabels();
  const getCountryKey = (sheet) =>
    sheet.country === ALL_COUNTRIES ? "" : getCountryLabel(sheet);
  return sheets
    .filter((sheet) =>
      matchesSearch(`${sheet.title} ${getCountryLabel(sheet)}`, search),
    )
    .sort(
      (a, b) =>
        Number(a.orgId === null) - Number(b.orgId === null) ||
        getCountryKey(a).localeCompare(getCountryKey(b)) ||
        SHEET_PHASES.indexOf(a.phase) - SHEET_PHASES.indexOf(b.phase) ||
        SHEET_KINDS.indexOf(a.kind) - SHEET_KINDS.indexOf(b.kind),
    );
}

function SheetRow({ sheet, isFirstInSection }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { getCountryLabel } = useSheetLabels();
  const [selectedId, setSelectedId] = useSelectedId();
  const labels = [
    getCountryLabel(sheet),
    t(`sheets.kinds.${sheet.kind}`),
    t(`sheets.phases.${sheet.phase}`),
  ];
  return (
    <>
      {isFirstInSection && (
        <Text
          variant="label"
          color="muted"
          role="heading"
          aria-level={2}
          style={styles.section}
        >
          {t(`sheets.admin.${getSection(sheet)}`)}
        </Text>
      )}
      <ListRow
        leading={
          <IconTile
            icon={ICON_BY_SHEET_KIND[sheet.kind]}
            tone={sheet.hidden ? "neutral" : "info"}
          />
        }
        title={sheet.title}
        subtitle={labels.join(" · ")}
        maxLines={2}
        trailing={
          sheet.hidden ? <Badge label={t("sheets.admin.hidden")} /> : undefined
        }
        isSelected={sheet.id === selectedId}
        onPress={() => setSelectedId(sheet.id)}
      />
    </>
  );
}

/** @param props.query the result of useAllSheets */
export function AdminSheetList({ query }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const [search, setSearch] = useState("");
  const sheets = useSortedSheets(query.sheets ?? [], search);

  return (
    <>
      <View style={styles.toolbar}>
        <Button
          icon="plus"
          label={t("sheets.admin.add")}
          onPress={() => navigation.navigate("SheetEditor")}
        />
        <SearchField
          label={t("sheets.admin.search")}
          value={search}
          onChange={setSearch}
        />
      </View>
      {query.sheets ? (
        <FlashList
          data={sheets}
          keyExtractor={(sheet) => sheet.id}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item, index }) => (
            <SheetRow
              sheet={item}
              isFirstInSection={item.orgId !== sheets[index - 1]?.orgId}
            />
          )}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={
            <EmptyState
              icon="magnify"
              title={t("sheets.admin.noMatch.title")}
              message={t("sheets.admin.noMatch.message")}
            />
          }
        />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  toolbar: { gap: 10, padding: 14 },
  section: {
    paddingHorizontal: 14,
    paddingVertical: 8,
    backgroundColor: colors.page,
  },
}));
