import { FlashList } from "@shopify/flash-list";
import { Platform, ScrollView, StyleSheet } from "react-native";
import { Divider } from "react-native-paper";
import { OrderedCell } from "./OrderedCell";
import { QueryPlaceholder } from "./QueryPlaceholder";

// By default FlashList keeps its scroll position, hiding a new first row.
const SHOW_PREPENDED_ROWS = { autoscrollToTopThreshold: 80 };
const KEEP_SCROLL_OFFSET = { disabled: true };

/**
 * A full-height list of a useApiPages query that loads pages as it scrolls.
 * Other props go to FlashList.
 * @param {(item: object) => import("react").ReactElement} props.renderRow
 * @param {import("react").ReactElement} props.emptyState
 * @param {import("react").ReactElement} [props.header] scrolls with the rows, and
 *   stays mounted when there are none
 * @param {boolean} [props.isScrollAnchored] the rows in view stay there when those above change
 */
export function PagedList({
  query,
  renderRow,
  emptyState,
  header,
  hasDividers = true,
  isScrollAnchored = true,
  ...props
}) {
  const placeholder = query.data ? (
    emptyState
  ) : (
    <QueryPlaceholder query={query} />
  );
  if (!header && !query.data?.length) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.placeholder}
      >
        {placeholder}
      </ScrollView>
    );
  }

  function loadNextPage() {
    if (query.hasNextPage) query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlashList
      data={query.data ?? []}
      keyExtractor={(item) => item.id}
      // FlashList's own separators go missing when a row is prepended.
      renderItem={({ item }) => (
        <>
          {renderRow(item)}
          {hasDividers && <Divider />}
        </>
      )}
      CellRendererComponent={Platform.select({ web: OrderedCell })}
      ListHeaderComponent={header}
      ListEmptyComponent={placeholder}
      ListFooterComponent={
        query.hasNextPage ? <QueryPlaceholder query={query} /> : null
      }
      maintainVisibleContentPosition={
        isScrollAnchored ? SHOW_PREPENDED_ROWS : KEEP_SCROLL_OFFSET
      }
      keyboardShouldPersistTaps="handled"
      onEndReached={loadNextPage}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ placeholder: { flexGrow: 1 } });
