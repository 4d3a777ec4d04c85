import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Dialog } from "~/components/Dialog";
import { SearchField } from "~/components/SearchField";
import { PeopleList } from "~/containers/RollCall/PeopleList";
import { usePeopleSearch } from "~/containers/RollCall/usePeopleSearch";
import { useApiPages } from "~/hooks/useApiPages";
import { getTravellersQuery } from "~/stores/rollCalls/rollCallQueries";
import { RecipientRow } from "./RecipientRow";

/** Lists every traveller of the organisation, with those who will be asked ticked. */
export function AddPeopleDialog({ country, recipients, onDismiss }) {
  const { t } = useTranslation();
  const { fieldProps, searchText } = usePeopleSearch();
  const query = useApiPages(getTravellersQuery({ country, q: searchText }));

  return (
    <Dialog
      isList
      title={t("rollCalls.composer.addTitle")}
      dismissLabel={t("common.done")}
      onDismiss={onDismiss}
    >
      <View style={styles.search}>
        <SearchField {...fieldProps} />
      </View>
      <PeopleList
        query={query}
        renderRow={(person) => (
          <RecipientRow person={person} recipients={recipients} />
        )}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: 16, paddingBottom: 8 },
});
