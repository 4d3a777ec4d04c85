import { getAlertStatus, localizeAlert } from "@portolan/rules/alerts.js";
import { getCountryName } from "@portolan/rules/countries/names.js";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AlertSeverityTile } from "~/components/AlertSeverity";
import { Badge } from "~/components/Badge";
import { Button } from "~/components/Button";
import { ChipGroup } from "~/components/ChipGroup";
import { EmptyState } from "~/components/EmptyState";
import { ListRow } from "~/components/ListRow";
import { PagedList } from "~/components/PagedList";
import { useApiPages } from "~/hooks/useApiPages";
import { useNow } from "~/hooks/useNow";
import { useSelectedId } from "~/hooks/useSelectedId";
import { useFormat } from "~/i18n/useFormat";
import { getPublishedAlertsQuery } from "~/stores/alerts/alertQueries";

const FILTERS = ["current", "ended"];

function PublishedAlertRow({ alert }) {
  const { t, i18n } = useTranslation();
  const [selectedId, setSelectedId] = useSelectedId();
  const now = useNow();
  const status = getAlertStatus(alert, now);
  const subtitle = [
    getCountryName(alert.country, i18n.language),
    t(`alerts.severity.${alert.severity}`),
    useFormat().formatAge(alert.publishedAt, now),
  ].join(" · ");

  return (
    <ListRow
      title={localizeAlert(alert, i18n.language).title}
      subtitle={subtitle}
      maxLines={2}
      leading={<AlertSeverityTile severity={alert.severity} />}
      isSelected={alert.id === selectedId}
      onPress={() => setSelectedId(alert.id)}
      badges={
        status !== "current" && <Badge label={t(`alerts.status.${status}`)} />
      }
    />
  );
}

export function PublishedAlertList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState("current");
  const query = useApiPages(getPublishedAlertsQuery(filter));

  return (
    <>
      <View style={styles.toolbar}>
        <Button
          icon="plus"
          label={t("alerts.publication.title")}
          onPress={() => navigation.navigate("AlertComposer")}
        />
        <ChipGroup
          label={t("alerts.admin.filter")}
          options={FILTERS.map((value) => ({
            value,
            label: t(`alerts.admin.${value}.label`),
          }))}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <PagedList
        key={filter}
        query={query}
        renderRow={(alert) => <PublishedAlertRow alert={alert} />}
        emptyState={
          <EmptyState
            icon="bullhorn-outline"
            title={t(`alerts.admin.${filter}.emptyTitle`)}
            message={t(`alerts.admin.${filter}.emptyMessage`)}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: 12, padding: 16 },
});
