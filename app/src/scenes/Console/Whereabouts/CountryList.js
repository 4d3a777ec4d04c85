import { getCountryName } from "@portolan/rules/countries/names.js";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ICON_BY_ALERT_SEVERITY } from "~/components/AlertSeverity";
import { Badge } from "~/components/Badge";
import { CountryFlag } from "~/components/CountryFlag";
import { EmptyState } from "~/components/EmptyState";
import { ListRow } from "~/components/ListRow";
import { PagedList } from "~/components/PagedList";
import { Row } from "~/components/Row";
import { formatHeadcount } from "./formatHeadcount";

function CountryRow({ summary, ...props }) {
  const { t, i18n } = useTranslation();
  const severity = summary.worstAlert?.severity;
  return (
    <ListRow
      testID="country-row"
      title={getCountryName(summary.country, i18n.language)}
      subtitle={formatHeadcount(summary, t)}
      leading={<CountryFlag country={summary.country} size={28} />}
      {...props}
    >
      {summary.worstAlert && (
        <Row style={styles.alert}>
          <Badge
            tone={`severity${severity}`}
            icon={ICON_BY_ALERT_SEVERITY[severity]}
            label={t("rollCalls.whereabouts.alert", {
              severity: t(`alerts.severity.${severity}`).toLowerCase(),
            })}
          />
        </Row>
      )}
    </ListRow>
  );
}

export function CountryList({
  query: { data, error, refetch },
  selectedCountry,
  onSelect,
}) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={{ data: data?.items, error, refetch }}
      keyExtractor={({ country }) => country}
      renderRow={(summary) => (
        <CountryRow
          summary={summary}
          isSelected={summary.country === selectedCountry}
          onPress={() => onSelect(summary.country)}
        />
      )}
      emptyState={
        <EmptyState
          icon="earth"
          title={t("rollCalls.whereabouts.empty.title")}
          message={t("rollCalls.whereabouts.empty.message")}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ alert: { marginTop: 4 } });
