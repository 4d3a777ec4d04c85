import { FlashList } from "@shopify/flash-list";
import { Divider } from "react-native-paper";
import { QueryPlaceholder } from "./QueryPlaceholder";

// By default FlashList keeps its scroll position, hiding a new first row.
const SHOW_PREPENDED_ROWS = { autoscrollToTopThreshold: 80 };

/**
 * A full-height list of a useApiPages query that loads pages as it scrolls.
 * Other props go to FlashList.
 * @param {(item: object) => import("react").ReactElement} props.renderRow
 * @param {import("react").ReactElement} props.emptyState
 * @param {import("react").ReactElement} [props.header] scrolls with the rows, and
 *   stays mounted when there are none
 */
export function PagedList({
  query,
  renderRow,
  emptyState,
  header,
  hasDividers = true,
  ...props
}) {
  const placeholder = query.data ? (
    emptyState
  ) : (
    <QueryPlaceholder query={query} />
  );
  if (!header && !query.data?.length) return placeholder;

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
      ListHeaderComponent={header}
      ListEmptyComponent={placeholder}
      ListFooterComponent={
        query.hasNextPage ? <QueryPlaceholder query={query} /> : null
      }
      maintainVisibleContentPosition={SHOW_PREPENDED_ROWS}
      keyboardShouldPersistTaps="handled"
      onEndReached={loadNextPage}
      {...props}
    />
  );
}
