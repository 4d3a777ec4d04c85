import { RoutesPlaceholder } from "../RoutesPlaceholder";
import { useRoleRoutes } from "../useRoleRoutes";
import { signInRoutes } from "./signIn";

function PendingScene() {
  return <RoutesPlaceholder query={useRoleRoutes("anonymous")} />;
}

/** A signed-out user's routes until useRoleRoutes has loaded the real ones. */
export const initialRoutes = {
  tabRoutes: [],
  stackRoutes: [
    ...signInRoutes,
    {
      name: "EmergencyCard",
      path: "emergency",
      getComponent: () => PendingScene,
    },
    {
      name: "RollCallLink",
      path: "roll-call-answer",
      getComponent: () => PendingScene,
    },
  ],
};
