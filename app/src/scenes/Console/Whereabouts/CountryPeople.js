import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Avatar } from "~/components/Avatar";
import { Button } from "~/components/Button";
import { Card } from "~/components/Card";
import { SearchField } from "~/components/SearchField";
import { AlertRow } from "~/containers/AlertRow";
import { CountryHeading } from "~/containers/RollCall/CountryHeading";
import { PeopleList } from "~/containers/RollCall/PeopleList";
import {
  CallPersonButton,
  PhoneCaption,
} from "~/containers/RollCall/PersonPhone";
import { PresenceRow } from "~/containers/RollCall/PresenceRow";
import { usePeopleSearch } from "~/containers/RollCall/usePeopleSearch";
import { useApiPages } from "~/hooks/useApiPages";
import { getWhereaboutsQuery } from "~/stores/rollCalls/rollCallQueries";
import { formatHeadcount } from "./formatHeadcount";

/** @param {object} [props.summary] the country's counts and worst alert, when it has people */
export function CountryPeople({ country, summary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fieldProps, searchText } = usePeopleSearch();
  const query = useApiPages(getWhereaboutsQuery({ country, q: searchText }));

  return (
    <PeopleList
      query={query}
      header={
        <View style={styles.header}>
          <CountryHeading
            country={country}
            subtitle={summary && formatHeadcount(summary, t)}
          />
          {summary?.worstAlert && (
            <Card>
              <AlertRow alert={summary.worstAlert} />
            </Card>
          )}
          <Button
            icon="account-check"
            label={t("rollCalls.start")}
            onPress={() => navigation.navigate("RollCallComposer", { country })}
          />
          <SearchField {...fieldProps} />
        </View>
      }
      renderRow={(person) => (
        <PresenceRow
          person={person}
          leading={<Avatar name={person.displayName} />}
          trailing={<CallPersonButton person={person} />}
        >
          <PhoneCaption person={person} />
        </PresenceRow>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, padding: 16, paddingBottom: 8 },
});
