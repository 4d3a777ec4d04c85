import { registerAccounts } from "./accounts/register.js";
import { registerAlerts } from "./alerts/register.js";
import { registerAssistance } from "./assistance/register.js";
import { registerAudit } from "./audit/register.js";
import { registerMembers } from "./members/register.js";
import { registerOrganisations } from "./organisations/register.js";
import { registerPlaces } from "./places/register.js";
import { registerReports } from "./reports/register.js";
import { registerRollCalls } from "./rollCalls/register.js";
import { registerSheets } from "./sheets/register.js";
import { registerTowns } from "./towns/register.js";
import { registerTracking } from "./tracking/register.js";
import { registerTrips } from "./trips/register.js";

// Express tries routes in order, so the busiest subject comes first.
const REGISTER_FUNCTIONS = [
  registerTracking,
  registerAssistance,
  registerAccounts,
  registerReports,
  registerAlerts,
  registerTrips,
  registerSheets,
  registerTowns,
  registerPlaces,
  registerRollCalls,
  registerMembers,
  registerOrganisations,
  registerAudit,
];

/** Lets each subject add its routes, events, sweeps, mail templates and starter data. */
export async function registerSubjects(context) {
  for (const register of REGISTER_FUNCTIONS) await register(context);
}
