import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { NoSelection } from "~/components/NoSelection";
import { PagedList } from "~/components/PagedList";
import { useApiPages } from "~/hooks/useApiPages";
import { useApiQuery } from "~/hooks/useApiQuery";
import { useSelectedId } from "~/hooks/useSelectedId";
import { ListDetailScreen } from "~/layout/ListDetailScreen";
import {
  getCaseListQuery,
  getCaseQuery,
} from "~/stores/assistance/caseQueries";
import { CaseRow } from "./CaseRow";
import { CaseView } from "./CaseView";

/**
 * The cases that match `params`, beside the selected one.
 * @param {import("react").ReactNode} props.children the controls above the list
 */
export function CasesScreen({ title, params, emptyState, children }) {
  const { t } = useTranslation();
  const [caseId, setCaseId] = useSelectedId();
  const listQuery = useApiPages(getCaseListQuery(params));
  const caseQuery = useApiQuery({
    ...getCaseQuery(caseId, "operator"),
    enabled: Boolean(caseId),
  });

  return (
    <ListDetailScreen
      title={title}
      detailTitle={caseQuery.data?.traveller.displayName}
      list={
        <>
          <View style={styles.controls}>{children}</View>
          <PagedList
            // A new filter starts at the top.
            key={JSON.stringify(params)}
            query={listQuery}
            emptyState={emptyState}
            renderRow={(assistCase) => (
              <CaseRow
                assistCase={assistCase}
                isSelected={assistCase.id === caseId}
                onPress={() => setCaseId(assistCase.id)}
              />
            )}
          />
        </>
      }
      detail={
        caseId ? (
          <CaseView key={caseId} caseId={caseId} caseQuery={caseQuery} />
        ) : (
          <NoSelection
            icon="forum-outline"
            hasRecords={listQuery.data?.length > 0}
            title={t("assistance.queue.selectTitle")}
            message={t("assistance.queue.selectMessage")}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ controls: { gap: 12, padding: 12 } });
