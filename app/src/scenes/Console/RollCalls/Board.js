import { useState } from "react";
import { View } from "react-native";
import { QueryPlaceholder } from "~/components/QueryPlaceholder";
import { SearchField } from "~/components/SearchField";
import { PeopleList } from "~/containers/RollCall/PeopleList";
import { useApiPages } from "~/hooks/useApiPages";
import { useApiQuery } from "~/hooks/useApiQuery";
import { usePeopleSearch } from "~/hooks/usePeopleSearch";
import {
  getBoardQuery,
  getRollCallQuery,
  getUnaskedQuery,
} from "~/stores/rollCalls/rollCallQueries";
import { defineStyles } from "~/theme/defineStyles";
import { AskMoreDialog } from "./AskMoreDialog";
import { BoardActions } from "./BoardActions";
import { BoardHeader } from "./BoardHeader";
import { BoardRow } from "./BoardRow";
import { CountsBar } from "./CountsBar";
import { MarkDialog } from "./MarkDialog";
import { PositionDialog } from "./PositionDialog";
import { StatusFilter } from "./StatusFilter";

/** One roll call: its counts, then each person with their answer. */
export function Board({ rollCallId }) {
  const styles = useStyles();
  const [status, setStatus] = useState(null);
  const [personToMark, setPersonToMark] = useState(null);
  const [locatedPerson, setLocatedPerson] = useState(null);
  const [isAdding, setIsAdding] = useState(false);
  const { fieldProps, searchText } = usePeopleSearch();
  const summaryQuery = useApiQuery(getRollCallQuery(rollCallId));
  const peopleQuery = useApiPages(
    getBoardQuery(rollCallId, { status, q: searchText }),
  );
  const rollCall = summaryQuery.data;
  const isOpen = rollCall?.closedAt === null;
  const unaskedQuery = useApiQuery({
    ...getUnaskedQuery(rollCallId),
    enabled: isOpen,
  });
  if (!rollCall) return <QueryPlaceholder query={summaryQuery} />;

  const unaskedCount = unaskedQuery.data?.count ?? null;
  return (
    <View style={styles.board}>
      <PeopleList
        query={peopleQuery}
        header={
          <View style={styles.header}>
            <BoardHeader rollCall={rollCall} />
            <CountsBar counts={rollCall.counts} />
            <StatusFilter
              counts={rollCall.counts}
              value={status}
              onChange={setStatus}
            />
            {isOpen && (
              <BoardActions
                rollCall={rollCall}
                unaskedCount={unaskedCount}
                onAddPeople={() => setIsAdding(true)}
              />
            )}
            <SearchField {...fieldProps} />
          </View>
        }
        renderRow={(person) => (
          <BoardRow
            person={person}
            onMark={isOpen ? () => setPersonToMark(person) : undefined}
            onShowPosition={() => setLocatedPerson(person)}
          />
        )}
      />
      {isAdding && isOpen && (
        <AskMoreDialog
          rollCall={rollCall}
          unaskedCount={unaskedCount}
          onDismiss={() => setIsAdding(false)}
        />
      )}
      {personToMark && (
        <MarkDialog
          rollCallId={rollCallId}
          person={personToMark}
          onDismiss={() => setPersonToMark(null)}
        />
      )}
      {locatedPerson && (
        <PositionDialog
          person={locatedPerson}
          onDismiss={() => setLocatedPerson(null)}
        />
      )}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  board: { flex: 1, backgroundColor: colors.card },
  header: { gap: 12, padding: 16 },
}));
