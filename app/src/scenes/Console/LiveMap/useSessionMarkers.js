import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { getInitials } from "~/components/Avatar";
import { listStaleSessions } from "~/stores/createWatchedSessions";
import { getSessionStatus } from "./getSessionStatus";

// Up to this many, stale travellers stay out of clusters.
const MAX_UNCLUSTERED_STALE_COUNT = 30;

function createMarkerCache(t, isCurrent, isStaleUnclustered) {
  const markersBySession = new WeakMap();

  function createMarker(session) {
    const { displayName } = session.traveller;
    const { lat, lng, accuracyM } = session.lastFix;
    const { labelKey, tone } = getSessionStatus(session, isCurrent);
    return {
      id: session.id,
      lat,
      lng,
      accuracyM,
      tone,
      name: `${displayName}, ${t(labelKey)}`,
      label: getInitials(displayName),
      isAlwaysShown: session.stale && isStaleUnclustered,
    };
  }

  return function getMarker(session) {
    if (!markersBySession.has(session)) {
      markersBySession.set(session, createMarker(session));
    }
    return markersBySession.get(session);
  };
}

/** The markers of `sessions`, and of `selectedSession` even if it is filtered out. */
export function useSessionMarkers(sessions, selectedSession, isCurrent) {
  const { t } = useTranslation();
  const isStaleUnclustered =
    listStaleSessions(sessions).length <= MAX_UNCLUSTERED_STALE_COUNT;
  const getMarker = useMemo(
    () => createMarkerCache(t, isCurrent, isStaleUnclustered),
    [t, isCurrent, isStaleUnclustered],
  );
  return useMemo(
    () =>
      sessions
        .filter((session) => session !== selectedSession)
        .concat(selectedSession ?? [])
        .filter((session) => session.lastFix)
        .map(getMarker),
    [sessions, selectedSession, getMarker],
  );
}
