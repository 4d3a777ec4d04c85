import { PagedList } from "~/components/PagedList";
import { useApiPages } from "~/hooks/useApiPages";
import { useSelectedId } from "~/hooks/useSelectedId";
import { getCaseListQuery } from "~/stores/assistance/caseQueries";
import { CaseRow } from "./CaseRow";

export function CaseList({ params, emptyState }) {
  const [selectedId, setSelectedId] = useSelectedId();
  return (
    <PagedList
      query={useApiPages(getCaseListQuery(params))}
      emptyState={emptyState}
      renderRow={(assistCase) => (
        <CaseRow
          assistCase={assistCase}
          isSelected={assistCase.id === selectedId}
          onPress={() => setSelectedId(assistCase.id)}
        />
      )}
    />
  );
}
