import { StyleSheet } from "react-native";
import { Card } from "./Card";
import { PagedList } from "./PagedList";
import { Text } from "./Text";

/**
 * A PagedList with each row in its own card.
 * @param {string} [props.introduction] scrolls above the rows, when there are any
 */
export function CardList({ query, renderRow, introduction, ...props }) {
  const hasHeader = Boolean(introduction) && query.data?.length > 0;
  return (
    <PagedList
      query={query}
      header={
        hasHeader ? (
          <Text color="muted" style={styles.item}>
            {introduction}
          </Text>
        ) : null
      }
      renderRow={(item) => <Card style={styles.item}>{renderRow(item)}</Card>}
      hasDividers={false}
      contentContainerStyle={styles.list}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  list: { padding: 16 },
  item: { marginBottom: 12 },
});
