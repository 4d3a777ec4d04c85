import { useTranslation } from "react-i18next";
import { EmptyState } from "~/components/EmptyState";
import { useApiQuery } from "~/hooks/useApiQuery";
import { useSelectedId } from "~/hooks/useSelectedId";
import { ListDetailScreen } from "~/layout/ListDetailScreen";
import { getCaseQuery } from "~/stores/assistance/caseQueries";
import { CaseView } from "./CaseView";

/** A list of cases, given as children, beside the selected one. */
export function CasesScreen({ title, children }) {
  const { t } = useTranslation();
  const [caseId] = useSelectedId();
  const caseQuery = useApiQuery({
    ...getCaseQuery(caseId, "operator"),
    enabled: Boolean(caseId),
  });

  return (
    <ListDetailScreen
      title={title}
      detailTitle={caseQuery.data?.traveller.displayName}
      list={children}
      detail={
        caseId ? (
          <CaseView key={caseId} caseId={caseId} caseQuery={caseQuery} />
        ) : (
          <EmptyState
            icon="forum-outline"
            title={t("assistance.queue.selectTitle")}
            message={t("assistance.queue.selectMessage")}
          />
        )
      }
    />
  );
}
