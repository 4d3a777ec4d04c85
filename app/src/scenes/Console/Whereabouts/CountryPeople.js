import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Avatar } from "~/components/Avatar";
import { Button } from "~/components/Button";
import { Card } from "~/components/Card";
import { IconButton } from "~/components/IconButton";
import { IconTile } from "~/components/IconTile";
import { ListRow } from "~/components/ListRow";
import { SearchField } from "~/components/SearchField";
import { AlertRow } from "~/containers/AlertRow";
import { CountryHeading } from "~/containers/RollCall/CountryHeading";
import { PeopleList } from "~/containers/RollCall/PeopleList";
import {
  CallPersonButton,
  PhoneCaption,
} from "~/containers/RollCall/PersonPhone";
import { PresenceRow } from "~/containers/RollCall/PresenceRow";
import { useApiPages } from "~/hooks/useApiPages";
import { usePeopleSearch } from "~/hooks/usePeopleSearch";
import {
  getWhereaboutsQuery,
  ROLL_CALL_LIST_QUERY,
} from "~/stores/rollCalls/rollCallQueries";
import { formatHeadcount } from "./formatHeadcount";

/** Leads to the country's open roll call, so that a colleague does not start a second one. */
function OpenRollCallCard({ country }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rollCall = useApiPages(ROLL_CALL_LIST_QUERY).data?.find(
    (item) => item.country === country && !item.closedAt,
  );
  if (!rollCall) return null;

  const { total, waiting } = rollCall.counts;
  return (
    <Card>
      <ListRow
        leading={<IconTile icon="account-check" />}
        title={t("rollCalls.whereabouts.openRollCall")}
        subtitle={t("rollCalls.list.progress", {
          count: total - waiting,
          total,
        })}
        onPress={() => navigation.navigate("RollCalls", { id: rollCall.id })}
      />
    </Card>
  );
}

function PersonActions({ person }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName: name, tracking } = person;
  return (
    <View style={styles.actions}>
      {tracking && (
        <IconButton
          icon="map-marker-radius"
          color="link"
          label={t("rollCalls.whereabouts.locate", { name })}
          onPress={() =>
            navigation.navigate("LiveMap", { id: tracking.sessionId })
          }
        />
      )}
      <CallPersonButton person={person} />
    </View>
  );
}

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
          <OpenRollCallCard country={country} />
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
          trailing={<PersonActions person={person} />}
        >
          <PhoneCaption person={person} />
        </PresenceRow>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, padding: 16, paddingBottom: 8 },
  actions: { flexDirection: "row" },
});
