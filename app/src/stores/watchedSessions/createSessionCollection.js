import { normalizeSearchText } from "@portolan/rules/searchText.js";
import { getStaleTime, isBatteryLow } from "@portolan/rules/tracking.js";

const getRank = (session) =>
  (session.stale ? 0 : 2) + (session.hasLowBattery ? 0 : 1);

/** Stale first, then low battery, then by name, so that a fix moves no row. */
function compareSessions(a, b) {
  return getRank(a) - getRank(b) || (a.sortKey < b.sortKey ? -1 : 1);
}

/**
 * The sessions that a watcher sees, merged from snapshots and frames. A session
 * keeps its identity until it changes, so one fix renders one row.
 */
export function createSessionCollection() {
  const sessionsById = new Map();
  // Kept apart, because a fix can arrive before its session or overtake a snapshot.
  const fixesBySessionId = new Map();

  function recordFix(sessionId, fix) {
    const knownFix = fixesBySessionId.get(sessionId);
    if (knownFix?.recordedAt > fix.recordedAt) return;
    fixesBySessionId.set(sessionId, fix);
  }

  function storeSession(session) {
    const lastFix = fixesBySessionId.get(session.id) ?? null;
    sessionsById.set(session.id, {
      ...session,
      lastFix,
      staleTime: getStaleTime({ ...session, lastFix }),
      hasLowBattery: isBatteryLow(lastFix?.batteryPct),
    });
  }

  function setSession(session) {
    if (session.lastFix) recordFix(session.id, session.lastFix);
    const name = normalizeSearchText(session.traveller.displayName);
    storeSession({ ...session, sortKey: `${name} ${session.id}` });
  }

  function removeSession({ id }) {
    sessionsById.delete(id);
    fixesBySessionId.delete(id);
  }

  return {
    setSession,
    removeSession,

    addFix({ sessionId, ...fix }) {
      recordFix(sessionId, fix);
      const session = sessionsById.get(sessionId);
      if (session) storeSession(session);
    },

    /** @param {Set<string>} changedIds sessions for which a frame is newer than `snapshot` */
    applySnapshot(snapshot, changedIds) {
      const snapshotIds = new Set(snapshot.map((session) => session.id));
      for (const id of sessionsById.keys()) {
        if (!snapshotIds.has(id) && !changedIds.has(id)) removeSession({ id });
      }
      for (const session of snapshot) {
        if (!changedIds.has(session.id)) setSession(session);
      }
    },

    updateStaleFlags(now) {
      for (const session of sessionsById.values()) {
        const stale = now > session.staleTime;
        if (stale !== session.stale)
          sessionsById.set(session.id, { ...session, stale });
      }
    },

    /** @returns the sessions in display order; `previousList` itself when nothing changed */
    listSessions(previousList) {
      const isUnchanged =
        previousList?.length === sessionsById.size &&
        previousList.every(
          (session) => sessionsById.get(session.id) === session,
        );
      return isUnchanged
        ? previousList
        : [...sessionsById.values()].sort(compareSessions);
    },
  };
}
