import { matchesSearch } from "@portolan/rules/searchText.js";
import {
  ALL_COUNTRIES,
  SHEET_KINDS,
  SHEET_PHASES,
} from "@portolan/rules/sheets.js";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "~/components/Badge";
import { Button } from "~/components/Button";
import { EmptyState } from "~/components/EmptyState";
import { IconTile } from "~/components/IconTile";
import { ListRow } from "~/components/ListRow";
import { PagedList } from "~/components/PagedList";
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
        isSelected={sheet.id === selectedId}
        onPress={() => setSelectedId(sheet.id)}
        badges={sheet.hidden && <Badge label={t("sheets.admin.hidden")} />}
      />
    </>
  );
}

/**
 * @param props.query the result of useAllSheets
 * @param props.header scrolls with the sheets
 */
export function AdminSheetList({ query, header }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const [search, setSearch] = useState("");
  const sheets = useSortedSheets(query.sheets ?? [], search);
  const rows = sheets.map((sheet, index) => ({
    sheet,
    isFirstInSection: sheet.orgId !== sheets[index - 1]?.orgId,
  }));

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
      <PagedList
        query={{ ...query, data: query.sheets && rows }}
        keyExtractor={({ sheet }) => sheet.id}
        renderRow={(row) => <SheetRow {...row} />}
        header={header}
        emptyState={
          <EmptyState
            icon="magnify"
            title={t("sheets.admin.noMatch.title")}
            message={t("sheets.admin.noMatch.message")}
          />
        }
        isScrollAnchored={false}
      />
    </>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  toolbar: { gap: 12, padding: 16 },
  section: {
    paddingHorizontal: 14,
    paddingVertical: 8,
    backgroundColor: colors.page,
  },
}));
