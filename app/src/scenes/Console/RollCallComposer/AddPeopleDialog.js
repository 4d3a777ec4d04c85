import { useTranslation } from "react-i18next";
import { SearchField } from "~/components/SearchField";
import { RecipientDialog } from "~/containers/RollCall/RecipientDialog";
import { useApiPages } from "~/hooks/useApiPages";
import { usePeopleSearch } from "~/hooks/usePeopleSearch";
import { getTravellersQuery } from "~/stores/rollCalls/rollCallQueries";

/** Lists every traveller of the organisation, with those who will be asked ticked. */
export function AddPeopleDialog({ country, recipients, onDismiss }) {
  const { t } = useTranslation();
  const { fieldProps, searchText } = usePeopleSearch();
  const query = useApiPages(getTravellersQuery({ country, q: searchText }));

  return (
    <RecipientDialog
      query={query}
      recipients={recipients}
      dismissLabel={t("common.done")}
      onDismiss={onDismiss}
    >
      <SearchField {...fieldProps} />
    </RecipientDialog>
  );
}
