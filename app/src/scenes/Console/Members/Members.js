import { useTranslation } from "react-i18next";
import { EmptyState } from "~/components/EmptyState";
import { useSelectedId } from "~/hooks/useSelectedId";
import { ListDetailScreen } from "~/layout/ListDetailScreen";
import { MemberDetail } from "./MemberDetail";
import { MemberList } from "./MemberList";

export function Members() {
  const { t } = useTranslation();
  const [selectedId] = useSelectedId();
  return (
    <ListDetailScreen
      title={t("members.title")}
      detailTitle={t("members.detail.title")}
      list={<MemberList />}
      detail={
        selectedId ? (
          <MemberDetail key={selectedId} memberId={selectedId} />
        ) : (
          <EmptyState
            icon="account-cog-outline"
            title={t("members.detail.emptyTitle")}
            message={t("members.detail.emptyMessage")}
          />
        )
      }
    />
  );
}
