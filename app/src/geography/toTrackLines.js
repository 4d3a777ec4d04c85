import { splitTrack } from "@portolan/rules/tracks.js";

/** The Map lines of a track, dashed where the route is unknown. */
export const toTrackLines = (track) =>
  splitTrack(track).map(({ points, isUncertain }, index) => ({
    id: `track-${index}`,
    positions: points,
    tone: isUncertain ? "stale" : "primary",
    isDashed: isUncertain,
  }));
