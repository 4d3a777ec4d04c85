import { useTranslation } from "react-i18next";
import { EmptyState } from "~/components/EmptyState";
import { SearchField } from "~/components/SearchField";
import { usePeopleSearch } from "~/hooks/usePeopleSearch";
import { CasesScreen } from "./CasesScreen";

export function ClosedCases() {
  const { t } = useTranslation();
  const { fieldProps, searchText } = usePeopleSearch();
  return (
    <CasesScreen
      title={t("assistance.closed.title")}
      params={{ status: "closed", q: searchText }}
      emptyState={
        <EmptyState
          icon="archive-outline"
          title={t("assistance.closed.emptyTitle")}
          message={t(
            searchText
              ? "common.tryAnotherName"
              : "assistance.closed.emptyMessage",
          )}
        />
      }
    >
      <SearchField {...fieldProps} />
    </CasesScreen>
  );
}
