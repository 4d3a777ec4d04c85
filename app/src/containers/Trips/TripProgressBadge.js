import { Badge } from "~/components/Badge";
import { useTripLabels } from "./useTripLabels";

const BADGE_BY_STATUS = {
  current: { tone: "success", icon: "map-marker" },
  upcoming: { tone: "info", icon: "clock-outline" },
  past: { tone: "neutral", icon: "check" },
};

export function TripProgressBadge({ trip, status }) {
  const { formatProgress } = useTripLabels();
  return <Badge label={formatProgress(trip)} {...BADGE_BY_STATUS[status]} />;
}
