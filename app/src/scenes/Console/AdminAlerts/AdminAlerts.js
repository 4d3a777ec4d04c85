import { useTranslation } from "react-i18next";
import { EmptyState } from "~/components/EmptyState";
import { useSelectedId } from "~/hooks/useSelectedId";
import { ListDetailScreen } from "~/layout/ListDetailScreen";
import { PublishedAlert } from "./PublishedAlert";
import { PublishedAlertList } from "./PublishedAlertList";

export function AdminAlerts() {
  const { t } = useTranslation();
  const [selectedId] = useSelectedId();
  return (
    <ListDetailScreen
      title={t("alerts.tab")}
      detailTitle={t("alerts.detailTitle")}
      list={<PublishedAlertList />}
      detail={
        selectedId ? (
          <PublishedAlert key={selectedId} id={selectedId} />
        ) : (
          <EmptyState
            icon="bell-outline"
            title={t("alerts.admin.noSelection.title")}
            message={t("alerts.admin.noSelection.message")}
          />
        )
      }
    />
  );
}
