import { FlashList } from "@shopify/flash-list";
import { FlatList, Platform, ScrollView, StyleSheet } from "react-native";
import { Divider } from "react-native-paper";
import { QueryPlaceholder } from "./QueryPlaceholder";

// By default FlashList keeps its scroll position, hiding a new first row.
const SHOW_PREPENDED_ROWS = { autoscrollToTopThreshold: 80 };

function PhoneList({ isScrollAnchored, ...props }) {
  return (
    <FlashList
      maintainVisibleContentPosition={{
        ...SHOW_PREPENDED_ROWS,
        disabled: !isScrollAnchored,
      }}
      {...props}
    />
  );
}

/** FlashList recycles rows out of DOM order, which makes Tab and screen readers skip some. */
function BrowserList({ isScrollAnchored, ...props }) {
  return (
    <FlatList
      windowSize={3}
      style={{ overflowAnchor: isScrollAnchored ? "auto" : "none" }}
      {...props}
    />
  );
}

const List = Platform.select({ web: BrowserList, default: PhoneList });

/**
 * A full-height list of a useApiPages query that loads pages as it scrolls.
 * Other props are those that FlashList and FlatList share.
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
    <List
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
      isScrollAnchored={isScrollAnchored}
      keyboardShouldPersistTaps="handled"
      onEndReachedThreshold={0.5}
      onEndReached={loadNextPage}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ placeholder: { flexGrow: 1 } });
