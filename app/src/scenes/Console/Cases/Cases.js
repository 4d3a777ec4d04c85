import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ChipGroup } from "~/components/ChipGroup";
import { EmptyState } from "~/components/EmptyState";
import { NotificationNotice } from "~/containers/NotificationNotice";
import { useApiQuery } from "~/hooks/useApiQuery";
import { useUser } from "~/hooks/useUser";
import { CASE_COUNTS_QUERY } from "~/stores/assistance/caseQueries";
import { CasesScreen } from "./CasesScreen";

/** The operator's queue of unclosed cases. */
export function Cases() {
  const { t } = useTranslation();
  const [filter, setFilter] = useState("all");
  const counts = useApiQuery(CASE_COUNTS_QUERY).data;
  const paramsByFilter = {
    all: {},
    open: { status: "open" },
    mine: { assignedTo: useUser()?.id },
  };
  const options = Object.keys(paramsByFilter).map((value) => {
    const name = t(`assistance.queue.${value}.filter`);
    return { value, label: counts ? `${name} ${counts[value]}` : name };
  });

  return (
    <CasesScreen
      title={t("assistance.queue.title")}
      params={paramsByFilter[filter]}
      emptyState={
        <EmptyState
          icon="check-circle-outline"
          title={t(`assistance.queue.${filter}.emptyTitle`)}
          message={t(`assistance.queue.${filter}.emptyMessage`)}
        />
      }
    >
      <NotificationNotice message={t("assistance.queue.noNotifications")} />
      <ChipGroup
        label={t("assistance.queue.filter")}
        options={options}
        value={filter}
        onChange={setFilter}
      />
    </CasesScreen>
  );
}
