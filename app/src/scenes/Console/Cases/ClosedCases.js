import { useTranslation } from "react-i18next";
import { EmptyState } from "~/components/EmptyState";
import { CaseList } from "./CaseList";
import { CasesScreen } from "./CasesScreen";

export function ClosedCases() {
  const { t } = useTranslation();
  return (
    <CasesScreen title={t("assistance.closed.title")}>
      <CaseList
        params={{ status: "closed" }}
        emptyState={
          <EmptyState
            icon="archive-outline"
            title={t("assistance.closed.emptyTitle")}
            message={t("assistance.closed.emptyMessage")}
          />
        }
      />
    </CasesScreen>
  );
}
