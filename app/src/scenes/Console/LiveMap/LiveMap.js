import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { NotificationNotice } from "~/containers/NotificationNotice";
import { useIsWide } from "~/hooks/useIsWide";
import { useSelectedId } from "~/hooks/useSelectedId";
import { useWatchedSessions } from "~/hooks/useWatchedSessions";
import { ListDetailScreen } from "~/layout/ListDetailScreen";
import { MapPane } from "./MapPane";
import { SessionList } from "./SessionList";
import { useSessionFilter } from "./useSessionFilter";

/** On a phone the map sits above the list, and then above the chosen traveller. */
export function LiveMap() {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [selectedId] = useSelectedId();
  const { sessions } = useWatchedSessions();
  const filter = useSessionFilter(sessions);
  const selectedSession = sessions?.find(({ id }) => id === selectedId);
  const isMapAboveList = !isWide && !selectedId && sessions?.length > 0;

  const mapPane = <MapPane filter={filter} selectedSession={selectedSession} />;
  return (
    <ListDetailScreen
      title={t("liveMap.title")}
      list={
        <>
          {isWide && (
            <NotificationNotice
              message={t("liveMap.noNotifications")}
              style={styles.notice}
            />
          )}
          {isMapAboveList && mapPane}
          <SessionList filter={filter} />
        </>
      }
      detail={mapPane}
    />
  );
}

const styles = StyleSheet.create({ notice: { margin: 12, marginBottom: 0 } });
