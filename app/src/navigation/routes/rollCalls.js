import { RollCallComposer } from "~/scenes/Console/RollCallComposer/RollCallComposer";
import { RollCalls } from "~/scenes/Console/RollCalls/RollCalls";
import { useHelpRequestCount } from "~/scenes/Console/RollCalls/useHelpRequestCount";
import { Whereabouts } from "~/scenes/Console/Whereabouts/Whereabouts";
import { MyRollCalls } from "~/scenes/MyRollCalls/MyRollCalls";
import { RollCallLink } from "~/scenes/RollCallLink/RollCallLink";

export const rollCallsRoutes = [
  {
    name: "Whereabouts",
    path: "whereabouts/:id?",
    roles: ["watcher"],
    getComponent: () => Whereabouts,
    tab: { icon: "account-group", labelKey: "rollCalls.whereabouts.title" },
  },
  {
    name: "RollCalls",
    path: "roll-calls/:id?",
    roles: ["watcher"],
    getComponent: () => RollCalls,
    tab: {
      icon: "account-check",
      labelKey: "rollCalls.title",
      useBadgeCount: useHelpRequestCount,
    },
  },
  {
    name: "RollCallComposer",
    path: "new-roll-call",
    roles: ["watcher"],
    getComponent: () => RollCallComposer,
  },
  {
    name: "MyRollCalls",
    path: "roll-calls",
    roles: ["traveller"],
    getComponent: () => MyRollCalls,
  },
  {
    name: "RollCallLink",
    path: "roll-call-answer",
    roles: ["anonymous", "traveller"],
    getComponent: () => RollCallLink,
  },
];
