import { View } from "react-native";
import { useIsWide } from "~/hooks/useIsWide";
import { useSelectedId } from "~/hooks/useSelectedId";
import { defineStyles } from "~/theme/defineStyles";
import { Screen } from "./Screen";

/**
 * A Console tab with a list and the record chosen through useSelectedId: side by
 * side on a wide window, one at a time on a phone.
 * @param {import("react").ReactNode} props.detail the record, or what fills its pane without one
 * @param {string} [props.detailTitle] the header's title while a phone shows the record
 */
export function ListDetailScreen({
  title,
  detailTitle = title,
  actions,
  list,
  detail,
}) {
  const styles = useStyles();
  const isWide = useIsWide();
  const [selectedId, setSelectedId] = useSelectedId();
  const isDetailAlone = !isWide && Boolean(selectedId);

  return (
    <Screen
      layout="full"
      title={isDetailAlone ? detailTitle : title}
      actions={!isDetailAlone && actions}
      onBack={isDetailAlone ? () => setSelectedId(undefined) : undefined}
    >
      <View style={styles.panes}>
        <View
          style={[
            isWide ? styles.sideList : styles.fullList,
            isDetailAlone && styles.hidden,
          ]}
        >
          {list}
        </View>
        {(isWide || isDetailAlone) && (
          <View style={styles.detail}>{detail}</View>
        )}
      </View>
    </Screen>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: "row" },
  fullList: { flex: 1, backgroundColor: colors.card },
  sideList: {
    width: 380,
    backgroundColor: colors.card,
    borderRightColor: colors.hairline,
    borderRightWidth: 1,
  },
  hidden: { display: "none" },
  detail: { flex: 1 },
}));
