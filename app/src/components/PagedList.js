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
 */
export function PagedList({ query, renderRow, emptyState, ...props }) {
  if (!query.data) return <QueryPlaceholder query={query} />;
  if (query.data.length === 0) return emptyState;

  function loadNextPage() {
    if (query.hasNextPage) query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlashList
      data={query.data}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => renderRow(item)}
      ItemSeparatorComponent={Divider}
      ListFooterComponent={
        query.hasNextPage ? <QueryPlaceholder query={query} /> : <Divider />
      }
      maintainVisibleContentPosition={SHOW_PREPENDED_ROWS}
      keyboardShouldPersistTaps="handled"
      onEndReached={loadNextPage}
      {...props}
    />
  );
}
