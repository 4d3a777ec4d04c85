import { purgeImportedAlerts } from "./cap/queries.js";
import { alertMail } from "./alertMail.js";
import { dispatchAlertMail, dispatchAlertPushes } from "./dispatchAlerts.js";
import { pollDueFeeds } from "./feeds/pollFeeds.js";
import { relayAlerts } from "./relayAlerts.js";
import { addAlertRoutes } from "./routes.js";

export function registerAlerts(context) {
  const { db, events, mail, sweeps } = context;
  addAlertRoutes(context);
  mail.addTemplate(alertMail);

  for (const type of ["alert.new", "alert.update"]) {
    events.subscribe(type, ({ ids }) => relayAlerts(context, type, ids));
  }

  sweeps.add("everyMinute", (now) => dispatchAlertMail(context, now));
  sweeps.add("everyMinute", (now) => dispatchAlertPushes(context, now));
  sweeps.add("everyFiveMinutes", (now) => pollDueFeeds(context, now));
  sweeps.add("hourly", (now) => purgeImportedAlerts(db, now));
}
