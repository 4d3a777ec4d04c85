import { useEffect } from "react";
import { View } from "react-native";
import { useIsWide } from "~/hooks/useIsWide";
import { useSelectedId } from "~/hooks/useSelectedId";
import { defineStyles } from "~/theme/defineStyles";
import { DetailPane } from "./DetailPane";
import { Screen } from "./Screen";
import { useFocusRestoration } from "./useFocusRestoration";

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
  const closeRecord = () => setSelectedId(undefined);
  const { recordFocus, restoreFocus } = useFocusRestoration();
  useEffect(() => {
    if (!selectedId) restoreFocus();
  }, [selectedId, restoreFocus]);

  return (
    <Screen
      layout="full"
      title={isDetailAlone ? detailTitle : title}
      actions={!isDetailAlone && actions}
      onBack={isDetailAlone ? closeRecord : undefined}
    >
      <View style={styles.panes}>
        <View
          style={[
            isWide ? styles.sideList : styles.fullList,
            isDetailAlone && styles.hidden,
          ]}
          onFocus={recordFocus}
        >
          {list}
        </View>
        {(isWide || isDetailAlone) && (
          <DetailPane
            recordId={selectedId}
            label={detailTitle}
            onClose={closeRecord}
          >
            {detail}
          </DetailPane>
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
}));
