import { PastSession } from "~/scenes/PastSessions/PastSession";
import { PastSessions } from "~/scenes/PastSessions/PastSessions";
import { SecureTrip } from "~/scenes/SecureTrip/SecureTrip";
import { TrackOpenings } from "~/scenes/TrackOpenings/TrackOpenings";

const roles = ["traveller"];

export const secureTripRoutes = [
  {
    name: "SecureTrip",
    path: "secure-trip",
    roles,
    getComponent: () => SecureTrip,
  },
  {
    name: "TrackOpenings",
    path: "secure-trip/openings",
    roles,
    getComponent: () => TrackOpenings,
  },
  {
    name: "PastSessions",
    path: "secure-trip/history",
    roles,
    getComponent: () => PastSessions,
  },
  {
    name: "PastSession",
    path: "secure-trip/history/:id",
    roles,
    getComponent: () => PastSession,
  },
];
