import { ALL_COUNTRIES, groupSheets } from "@portolan/rules/sheets.js";
import { useNavigation } from "@react-navigation/native";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card } from "~/components/Card";
import { EmptyState } from "~/components/EmptyState";
import { Icon } from "~/components/Icon";
import { ListRow } from "~/components/ListRow";
import { Notice } from "~/components/Notice";
import { QueryPlaceholder } from "~/components/QueryPlaceholder";
import { Row } from "~/components/Row";
import { SectionTitle } from "~/components/SectionTitle";
import { Text } from "~/components/Text";
import { useSheets } from "~/hooks/useSheets";
import { useUser } from "~/hooks/useUser";
import { LastUpdated } from "../LastUpdated";
import { ICON_BY_SHEET_KIND } from "./icons";
import { useSheetLabels } from "./useSheetLabels";

function SheetRow({ sheet, countries }) {
  const navigation = useNavigation();
  const user = useUser();
  const { getCountryLabel, getLanguageLabel } = useSheetLabels();
  const labels = [
    getCountryLabel(sheet),
    sheet.orgId && user.organisation.name,
    getLanguageLabel(sheet),
  ];
  // A general sheet is stored with every country's list.
  const country =
    sheet.country === ALL_COUNTRIES ? countries[0] : sheet.country;
  return (
    <ListRow
      testID="sheet-row"
      title={sheet.title}
      subtitle={labels.filter(Boolean).join(" · ")}
      style={styles.row}
      onPress={() => navigation.navigate("Sheet", { country, id: sheet.id })}
    />
  );
}

function KindGroup({ kind, sheets, countries }) {
  const { t } = useTranslation();
  return (
    <View style={styles.group}>
      <Row style={styles.groupTitle}>
        <Icon name={ICON_BY_SHEET_KIND[kind]} size={18} color="link" />
        <Text variant="label" color="link" role="heading" aria-level={3}>
          {t(`sheets.kinds.${kind}`)}
        </Text>
      </Row>
      {sheets.map((sheet) => (
        <SheetRow key={sheet.id} sheet={sheet} countries={countries} />
      ))}
    </View>
  );
}

/** The sheets for `countries`, by phase and kind, with `leadingPhase` first. */
export function SheetList({ countries, leadingPhase }) {
  const { t } = useTranslation();
  const query = useSheets(countries);
  if (!query.sheets) return <QueryPlaceholder query={query} />;

  const sections = groupSheets(query.sheets, { countries, leadingPhase });
  return (
    <>
      {query.error && (
        <Notice
          message={t("sheets.incomplete")}
          action={{ label: t("common.retry"), onPress: query.refetch }}
        />
      )}
      {sections.map(({ phase, groups }) => (
        <Fragment key={phase}>
          <SectionTitle title={t(`sheets.phases.${phase}`)} />
          <Card>
            {groups.map((group) => (
              <KindGroup key={group.kind} countries={countries} {...group} />
            ))}
          </Card>
        </Fragment>
      ))}
      {sections.length === 0 && (
        <EmptyState
          icon="book-open-outline"
          title={t("sheets.empty.title")}
          message={t("sheets.empty.message")}
        />
      )}
      <LastUpdated fetchedAt={query.fetchedAt} />
    </>
  );
}

const styles = StyleSheet.create({
  group: { paddingTop: 12, paddingBottom: 6 },
  groupTitle: { paddingHorizontal: 14, paddingBottom: 2 },
  row: { minHeight: 52, paddingVertical: 6 },
});
