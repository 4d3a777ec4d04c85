import { matchesSearch } from "@portolan/rules/searchText.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { EmptyState } from "~/components/EmptyState";
import { SearchField } from "~/components/SearchField";
import { SectionTitle } from "~/components/SectionTitle";
import { PeopleList } from "~/containers/RollCall/PeopleList";
import { RecipientRow } from "~/containers/RollCall/RecipientRow";
import { markAsInCountry } from "~/containers/RollCall/useRecipients";
import { useApiPages } from "~/hooks/useApiPages";
import { usePeopleSearch } from "~/hooks/usePeopleSearch";
import { getWhereaboutsQuery } from "~/stores/rollCalls/rollCallQueries";
import { AddPeopleDialog } from "./AddPeopleDialog";

/** The people added by hand, then the country's own. */
const mergePeople = (
  listedPeople,
  { addedPeople, addedUserIds },
  searchText,
) => [
  ...addedPeople.filter(({ displayName }) =>
    matchesSearch(displayName, searchText),
  ),
  ...markAsInCountry(listedPeople).filter(
    ({ userId }) => !addedUserIds.includes(userId),
  ),
];

/** @param {import("react").ReactNode} [props.header] scrolls with the list */
export function RecipientList({ country, recipients, header }) {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const { fieldProps, searchText } = usePeopleSearch();
  const query = useApiPages({
    ...getWhereaboutsQuery({ country, q: searchText }),
    enabled: country !== null,
  });
  const listedPeople = country ? query.data : [];
  const addAction = {
    icon: "account-plus-outline",
    label: t("rollCalls.composer.add"),
    onPress: () => setIsAdding(true),
  };

  return (
    <>
      <PeopleList
        query={{
          ...query,
          data:
            listedPeople && mergePeople(listedPeople, recipients, searchText),
        }}
        header={
          <View style={styles.header}>
            {header}
            <SectionTitle
              title={t("rollCalls.composer.recipients")}
              action={country && addAction}
            />
            {country && <SearchField {...fieldProps} />}
          </View>
        }
        renderRow={(person) => (
          <RecipientRow person={person} recipients={recipients} />
        )}
        emptyState={
          <EmptyState
            icon="account-search-outline"
            title={t("rollCalls.people.empty")}
            message={t(
              country
                ? "rollCalls.composer.addHint"
                : "rollCalls.composer.countryHint",
            )}
          />
        }
      />
      {isAdding && (
        <AddPeopleDialog
          country={country}
          recipients={recipients}
          onDismiss={() => setIsAdding(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: 12, padding: 16 } });
