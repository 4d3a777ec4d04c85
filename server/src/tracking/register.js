import { createFixIngest } from "./createFixIngest.js";
import { addTrackingFrames, publishSessionChanges } from "./frames.js";
import { mailStaleSessions } from "./mailStaleSessions.js";
import { purgeExpiredTracks } from "./purgeExpiredTracks.js";
import {
  stopDisallowedSessions,
  unshareDisallowedSessions,
} from "./queries.js";
import { addTrackingRoutes } from "./routes.js";
import { staleMail } from "./staleMail.js";

export function registerTracking(context) {
  const { access, db, mail, sweeps } = context;
  const ingestFixes = createFixIngest(context);
  addTrackingRoutes(context, ingestFixes);
  addTrackingFrames(context, ingestFixes);

  access.addChangeHandler(async (tx, userIds, now) => {
    const stoppedSessions = await stopDisallowedSessions(tx, userIds, now);
    const privateSessions = await unshareDisallowedSessions(tx, userIds);
    await publishSessionChanges(tx, [...stoppedSessions, ...privateSessions]);
  });

  mail.addTemplate(staleMail);
  sweeps.add("everyMinute", (now) => mailStaleSessions(context, now));
  sweeps.add("hourly", (now) => purgeExpiredTracks(db, now));
}
