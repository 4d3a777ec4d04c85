import { useUnansweredRollCallCount } from "~/hooks/useOwnRollCalls";
import { Home } from "~/scenes/Home/Home";

export const homeRoutes = [
  {
    name: "Home",
    path: "home",
    roles: ["traveller"],
    getComponent: () => Home,
    tab: {
      icon: "home",
      labelKey: "home.tab",
      useBadgeCount: useUnansweredRollCallCount,
    },
  },
];
