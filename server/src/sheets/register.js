import { ROLES } from "@portolan/rules/accounts.js";
import { addEmergencyNumberRoutes } from "./emergencyNumberRoutes.js";
import { replaceStarterSheets } from "./queries.js";
import { readStarterSheets } from "./readStarterSheets.js";
import { addSheetRoutes } from "./routes.js";

const CHANGE_EVENTS = ["sheets.changed", "emergencyNumbers.changed"];

export async function registerSheets(context) {
  const { db, events, sockets } = context;
  addSheetRoutes(context);
  addEmergencyNumberRoutes(context);

  for (const type of CHANGE_EVENTS) {
    events.subscribe(type, ({ orgId }) => {
      const members = ROLES.flatMap((role) => sockets.findByRole(orgId, role));
      sockets.send(members, type, {});
    });
  }

  await replaceStarterSheets(db, readStarterSheets());
}
