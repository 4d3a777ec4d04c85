import { randomUUID } from "node:crypto";
import { MINUTE_MS, SECOND_MS } from "@portolan/rules/durations.js";

// Faster than any phone, so that the map visibly moves.
const LIVE_FIX_INTERVAL_MS = 15 * SECOND_MS;

/**
 * Each traveller goes back and forth along `route`, taking `legMinutes` between
 * two points. No fix is sent during the minutes of `outage`.
 */
const SESSIONS = {
  mei: {
    route: [
      [-1.2864, 36.8172],
      [-1.3733, 36.9236],
      [-1.4563, 36.9983],
      [-1.5317, 37.1333],
      [-1.7412, 37.2021],
      [-1.9037, 37.2774],
      [-2.0171, 37.3739],
      [-2.0797, 37.4731],
      [-2.2108, 37.7178],
      [-2.4097, 37.9678],
      [-2.6903, 38.1668],
      [-3.3961, 38.5561],
    ],
    legMinutes: 18,
    elapsedMinutes: 134,
    intervalMin: 1,
    batteryPct: 62,
    outage: [56, 74],
  },
  ana: {
    route: [
      [-0.7167, 36.4333],
      [-0.4989, 36.3203],
      [-0.3875, 36.2283],
      [-0.3031, 36.08],
    ],
    legMinutes: 25,
    elapsedMinutes: 66,
    intervalMin: 1,
    batteryPct: 88,
  },
  sam: {
    route: [
      [-3.2312, 40.1269],
      [-3.2175, 40.1191],
    ],
    legMinutes: 90,
    elapsedMinutes: 90,
    intervalMin: 15,
    batteryPct: 14,
  },
  tom: {
    route: [
      [-0.9343, 38.0605],
      [-0.8311, 38.4925],
      [-0.7036, 39.0972],
      [-0.4732, 39.6061],
    ],
    legMinutes: 55,
    elapsedMinutes: 184,
    intervalMin: 5,
    batteryPct: 41,
    outage: [166, Infinity],
  },
};

function getPosition({ route, legMinutes }, minute) {
  const legCount = route.length - 1;
  const roundTripProgress = (minute / legMinutes) % (2 * legCount);
  const progress = legCount - Math.abs(legCount - roundTripProgress);
  const from = route[Math.floor(progress)];
  const to = route[Math.ceil(progress)];
  const [lat, lng] = from.map(
    (value, axis) => value + (to[axis] - value) * (progress % 1),
  );
  return { lat, lng };
}

/** Starts the session with its past fixes; returns a function that sends the current one. */
async function startSession(member, session, clock) {
  const { elapsedMinutes, intervalMin, batteryPct, outage = [] } = session;
  const path = `/sessions/${randomUUID()}`;
  const startTime = clock.now() - elapsedMinutes * MINUTE_MS;

  const isInOutage = (minute) => minute >= outage[0] && minute <= outage[1];
  const createFix = (minute) => ({
    id: randomUUID(),
    ...getPosition(session, minute),
    accuracyM: 12,
    batteryPct,
    recordedAt: new Date(startTime + minute * MINUTE_MS),
  });
  const postFixes = (minutes) =>
    member.request("POST", `${path}/fixes`, {
      fixes: minutes.filter((minute) => !isInOutage(minute)).map(createFix),
    });

  await member.request("PUT", path, {
    intervalMin,
    startedAt: new Date(startTime),
  });
  const length = Math.floor(elapsedMinutes / intervalMin) + 1;
  await postFixes(Array.from({ length }, (_, index) => index * intervalMin));
  return () => postFixes([(clock.now() - startTime) / MINUTE_MS]);
}

/** Restarts the sample sessions. @returns {Promise<() => void>} stops them */
export async function startSampleTracking({ context: { db, clock }, members }) {
  const timers = [];
  for (const [memberKey, session] of Object.entries(SESSIONS)) {
    const member = members[memberKey];
    const { secureTrip, tracking } = member?.features ?? {};
    if (member?.role !== "traveller" || !secureTrip || !tracking) continue;

    await db.query("DELETE FROM tracking_sessions WHERE user_id = $1", [
      member.id,
    ]);
    const postCurrentFix = await startSession(member, session, clock);
    // A refusal means that the developer changed this member's access.
    const timer = setInterval(
      () => postCurrentFix().catch(() => clearInterval(timer)),
      LIVE_FIX_INTERVAL_MS,
    );
    timers.push(timer);
  }
  return () => timers.forEach(clearInterval);
}
