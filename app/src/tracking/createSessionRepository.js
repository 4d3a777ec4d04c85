import { findLatestSession, insertFix, upsertSession } from "./queries";

/**
 * @typedef {object} TrackingSession The phone's record of a session. Fields that
 *   end in `At` or `Since` are ISO timestamps on the server's clock.
 * @property {string} id
 * @property {string} ownerId
 * @property {string} startedAt
 * @property {string|null} stoppedAt
 * @property {string|null} stopReason one of the API's, or "expired" after a 401
 * @property {boolean} isStopUnread it stopped by itself and the reason is still shown
 * @property {string|null} sharedAt null while private
 * @property {boolean} wasUnshared the plan ended its sharing
 * @property {string} consentItemId the outbox item of the start, or of the last share
 * @property {number} consentDeviceTime readings before it are dropped
 * @property {number} chosenIntervalMin
 * @property {number} intervalMin the effective interval
 * @property {number} taskIntervalMin the interval that the system was last given
 * @property {number} acknowledgedIntervalMin the interval that the server holds
 * @property {boolean} isIntervalForced by a low battery
 * @property {object|null} lastFix
 * @property {number|null} lastFixDeviceTime null until the first fix after consent
 * @property {object|null} lastAcknowledgedFix
 * @property {string|null} unsentSince when the server's newest fix fell behind ours
 * @property {string|null} healthWarning the health last notified
 */

const toRequestBody = ({ intervalMin, startedAt, stoppedAt, sharedAt }) => ({
  intervalMin,
  startedAt,
  stoppedAt,
  sharedAt,
});

/** The outbox item that tells the server of a change, or null when it has no need to know. */
function toSessionItem(previous, next) {
  const payload = toRequestBody(next);
  const item = {
    kind: "session",
    ownerId: next.ownerId,
    targetId: next.id,
    payload,
  };
  if (next.consentItemId !== previous?.consentItemId) {
    return { ...item, id: next.consentItemId };
  }
  const isChanged = Object.keys(payload).some(
    (field) => next[field] !== previous[field],
  );
  return isChanged ? item : null;
}

const toFixItem = (trackingSession, fix) => ({
  kind: "fix",
  ownerId: trackingSession.ownerId,
  targetId: trackingSession.id,
  parentId: trackingSession.consentItemId,
  payload: fix,
});

/**
 * Keeps the signed-in traveller's latest session in SQLite and in `store`. A change
 * and its outbox items share one transaction. Calls must not overlap.
 * @param {(previous: TrackingSession|null, next: TrackingSession) => Promise<void>} onChange
 */
export function createSessionRepository({ database, outbox }, store, onChange) {
  const getLatest = () => store.getState().trackingSession;

  async function save(previous, next, { fixes = [], isFromServer } = {}) {
    const sessionItem = !isFromServer && toSessionItem(previous, next);
    await database.transaction(async (tx) => {
      await upsertSession(tx, next);
      if (sessionItem) await outbox.enqueue(sessionItem, tx);
      for (const fix of fixes) {
        await insertFix(tx, next.id, fix);
        if (next.sharedAt) await outbox.enqueue(toFixItem(next, fix), tx);
      }
    });
    store.setState({ trackingSession: next });
    await onChange(previous, next);
  }

  return {
    /** @param {string|null} ownerId null when no traveller is signed in */
    async load(ownerId) {
      const trackingSession =
        ownerId && (await findLatestSession(database, ownerId));
      store.setState({ ownerId, trackingSession });
    },

    /** @returns {TrackingSession|null} */
    getActive: () => (getLatest()?.stoppedAt === null ? getLatest() : null),

    insert: (trackingSession) => save(null, trackingSession),

    /**
     * Changes the latest session. Nothing is written when every value is the same.
     * @param {object[]} [options.fixes] new fixes to store with the change
     * @param {boolean} [options.isFromServer] the server already knows the change
     */
    async update(changes, options) {
      const previous = getLatest();
      const isChanged = Object.keys(changes).some(
        (field) => changes[field] !== previous[field],
      );
      if (isChanged) await save(previous, { ...previous, ...changes }, options);
    },
  };
}
