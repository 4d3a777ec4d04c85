import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { ChipGroup } from "~/components/ChipGroup";
import { EmptyState } from "~/components/EmptyState";
import { PagedList } from "~/components/PagedList";
import { QueryPlaceholder } from "~/components/QueryPlaceholder";
import { SearchField } from "~/components/SearchField";
import { useIsWide } from "~/hooks/useIsWide";
import { useSelectedId } from "~/hooks/useSelectedId";
import { useWatchedSessions } from "~/hooks/useWatchedSessions";
import { getSessionStatus } from "./getSessionStatus";
import { SessionRow } from "./SessionRow";
import { PREDICATE_BY_CATEGORY } from "./useSessionFilter";

export function SessionList({ filter }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [selectedId, setSelectedId] = useSelectedId();
  const { sessions, isCurrent, ...query } = useWatchedSessions();

  if (!sessions || (query.error && sessions.length === 0)) {
    return <QueryPlaceholder query={query} />;
  }
  if (sessions.length === 0) {
    return (
      <EmptyState
        icon="shield-check-outline"
        title={t("liveMap.empty.title")}
        message={t("liveMap.empty.message")}
      />
    );
  }

  const categoryOptions = Object.entries(PREDICATE_BY_CATEGORY).map(
    ([value, isMatch]) => ({
      value,
      label: t(`liveMap.categories.${value}`, {
        count: sessions.filter(isMatch).length,
      }),
    }),
  );

  return (
    <View style={styles.pane}>
      <View style={styles.controls}>
        <SearchField
          label={t("liveMap.search")}
          value={filter.searchText}
          onChange={filter.setSearchText}
        />
        <ScrollView
          horizontal={!isWide}
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.categoryScroll}
        >
          <ChipGroup
            label={t("liveMap.categories.label")}
            options={categoryOptions}
            value={filter.category}
            style={styles.categories}
            onChange={filter.setCategory}
          />
        </ScrollView>
      </View>
      <PagedList
        key={filter.category}
        query={{ data: filter.matchingSessions }}
        renderRow={(session) => (
          <SessionRow
            session={session}
            status={getSessionStatus(session, isCurrent)}
            isSelected={session.id === selectedId}
            onSelect={setSelectedId}
          />
        )}
        emptyState={
          <EmptyState
            icon="account-search-outline"
            title={t("liveMap.noMatch")}
            action={{
              label: t("liveMap.showAll"),
              variant: "outlined",
              onPress: filter.clearFilter,
            }}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The minimum makes the map, not the list, give way to a phone's keyboard.
  pane: { flex: 3, minHeight: 280 },
  controls: { gap: 8, padding: 12 },
  // The padding keeps the focus ring inside the scroll view.
  categoryScroll: { margin: -6 },
  categories: { padding: 6 },
});
