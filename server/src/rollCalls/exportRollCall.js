import { writeCsv } from "../csv/writeCsv.js";
import { listPeople } from "./peopleQueries.js";
import { ROLL_CALL_TEXT } from "./rollCallText.js";

/** Returns the board as CSV. One query, so that an arriving answer moves no row. */
export async function exportRollCall(db, rollCallId, locale) {
  const { statuses, sources, csvHeadings } = ROLL_CALL_TEXT[locale];
  const people = await listPeople(db, rollCallId);
  const rows = people.map((person) => ({
    ...person,
    status: statuses[person.status],
    source: sources[person.source],
  }));
  return writeCsv(rows, csvHeadings);
}
