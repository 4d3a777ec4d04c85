import { useStaleSessionCount } from "~/hooks/useWatchedSessions";
import { LiveMap } from "~/scenes/Console/LiveMap/LiveMap";

export const liveMapRoutes = [
  {
    name: "LiveMap",
    path: "live-map/:id?",
    roles: ["watcher"],
    getComponent: () => LiveMap,
    tab: {
      icon: "map-marker-radius",
      labelKey: "liveMap.title",
      useBadgeCount: useStaleSessionCount,
    },
  },
];
