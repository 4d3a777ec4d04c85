import { MINUTE_MS } from "@portolan/rules/durations.js";
import { MAIL_PRIORITY } from "../mail/createMailQueue.js";
import { listCallActions } from "../mail/listCallActions.js";
import { listWatchedSessionsById } from "./queries.js";

const MAX_LISTED_SESSIONS = 50;

const TEXT_BY_LOCALE = {
  en: {
    subjectForOne: (name) => `No recent position from ${name}`,
    subjectForMany: (count) => `No recent position from ${count} travellers`,
    silence: (name, minutes) => `${name}: no position for ${minutes} min.`,
    more: (count) => `And ${count} more.`,
    advice:
      "Secure my trip is still running, but positions have stopped arriving. The phone may be out of coverage or out of battery. Try calling.",
    action: "Open the live map",
  },
  fr: {
    subjectForOne: (name) => `${name}\u00a0: aucune position récente`,
    subjectForMany: (count) => `${count} voyageurs sans position récente`,
    silence: (name, minutes) =>
      `${name}\u00a0: aucune position depuis ${minutes}\u00a0min.`,
    more: (count) => `Et ${count} de plus.`,
    advice:
      "Le suivi est toujours actif, mais les positions n’arrivent plus. Le téléphone est peut-être hors réseau ou déchargé. Essayez d’appeler.",
    action: "Ouvrir la carte en direct",
  },
};

const getSilenceMinutes = ({ lastFix, startedAt }, now) =>
  Math.floor((now - (lastFix?.recordedAt ?? startedAt)) / MINUTE_MS);

/**
 * Names the travellers who are still stale when it is sent. It holds no
 * position, since mail outlives the retention period.
 * @type {import("../mail/createMailQueue.js").MailTemplate}
 */
export const staleMail = {
  name: "staleSessions",
  priority: MAIL_PRIORITY.emergency,
  async compose({ db, clock, settings }, recipient, { sessionIds }) {
    const now = clock.now();
    const sessions = await listWatchedSessionsById(db, sessionIds, now);
    const staleSessions = sessions.filter((session) => session.stale);
    if (staleSessions.length === 0 || recipient.role !== "watcher") return null;

    const text = TEXT_BY_LOCALE[recipient.locale];
    const lines = staleSessions
      .slice(0, MAX_LISTED_SESSIONS)
      .map((session) =>
        text.silence(
          session.traveller.displayName,
          getSilenceMinutes(session, now),
        ),
      );
    const unlistedCount = staleSessions.length - lines.length;
    if (unlistedCount > 0) lines.push(text.more(unlistedCount));

    const paragraphs = [lines.join("\n"), text.advice];
    const liveMapUrl = `${settings.publicUrl}/app/live-map`;
    if (staleSessions.length > 1) {
      return {
        subject: text.subjectForMany(staleSessions.length),
        paragraphs,
        actions: [{ label: text.action, url: liveMapUrl }],
      };
    }
    const [{ id, traveller }] = staleSessions;
    return {
      subject: text.subjectForOne(traveller.displayName),
      paragraphs,
      actions: [
        ...listCallActions(traveller.phone, recipient.locale),
        { label: text.action, url: `${liveMapUrl}/${id}` },
      ],
    };
  },
};
