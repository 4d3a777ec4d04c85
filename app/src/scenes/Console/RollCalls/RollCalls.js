import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "~/components/Button";
import { EmptyState } from "~/components/EmptyState";
import { NoSelection } from "~/components/NoSelection";
import { PagedList } from "~/components/PagedList";
import { NotificationNotice } from "~/containers/NotificationNotice";
import { useApiPages } from "~/hooks/useApiPages";
import { useSelectedId } from "~/hooks/useSelectedId";
import { ListDetailScreen } from "~/layout/ListDetailScreen";
import { ROLL_CALL_LIST_QUERY } from "~/stores/rollCalls/rollCallQueries";
import { Board } from "./Board";
import { RollCallRow } from "./RollCallRow";

export function RollCalls({ navigation }) {
  const { t } = useTranslation();
  const [selectedId, setSelectedId] = useSelectedId();
  const query = useApiPages(ROLL_CALL_LIST_QUERY);

  return (
    <ListDetailScreen
      title={t("rollCalls.title")}
      detailTitle={t("rollCalls.detailTitle")}
      list={
        <>
          <View style={styles.controls}>
            <NotificationNotice message={t("rollCalls.notification.off")} />
            <Button
              icon="plus"
              label={t("rollCalls.start")}
              onPress={() => navigation.navigate("RollCallComposer")}
            />
          </View>
          <PagedList
            query={query}
            renderRow={(rollCall) => (
              <RollCallRow
                rollCall={rollCall}
                isSelected={rollCall.id === selectedId}
                onPress={() => setSelectedId(rollCall.id)}
              />
            )}
            emptyState={
              <EmptyState
                icon="account-check-outline"
                title={t("rollCalls.list.empty.title")}
                message={t("rollCalls.list.empty.message")}
              />
            }
          />
        </>
      }
      detail={
        selectedId ? (
          <Board key={selectedId} rollCallId={selectedId} />
        ) : (
          <NoSelection
            icon="clipboard-list-outline"
            hasRecords={query.data?.length > 0}
            title={t("rollCalls.list.selectTitle")}
            message={t("rollCalls.list.selectMessage")}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ controls: { gap: 12, padding: 12 } });
