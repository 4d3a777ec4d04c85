import { getLinkingURL } from "expo-linking";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useServices } from "~/hooks/useServices";
import { FailureScreen } from "~/layout/FailureScreen";
import { SplashScreen } from "~/layout/SplashScreen";
import { getPathFromUrl } from "./linking";
import { RoleNavigator } from "./RoleNavigator";
import { initialRoutes } from "./routes/initialRoutes";
import { RoutesPlaceholder } from "./RoutesPlaceholder";
import { useRoleRoutes } from "./useRoleRoutes";

/** Keeps the link that launched a signed-out app, to open it after sign-in. */
function useLaunchLink(isSessionLoaded) {
  const { session, deepLinks } = useServices();
  const [launchUrl] = useState(getLinkingURL);
  useEffect(() => {
    if (isSessionLoaded && launchUrl && !session.getUser()) {
      deepLinks.setPendingPath(getPathFromUrl(launchUrl));
    }
  }, [isSessionLoaded, launchUrl, session, deepLinks]);
}

/** Shows the navigator of the session's role, once that user's storage is open. */
export function SessionGate() {
  const { t } = useTranslation();
  const { session, storage, lifecycle } = useServices();
  const { isLoaded, user } = useStore(session.store);
  const storageOwnerId = useStore(storage.store, (state) => state.ownerId);
  const storageError = useStore(storage.store, (state) => state.error);
  const role = user?.role ?? "anonymous";
  const routesQuery = useRoleRoutes(role);
  useLaunchLink(isLoaded);

  if (storageError) {
    const isLocked = storageError.code === "database_locked";
    const keyPrefix = `common.failure.${isLocked ? "locked" : "storage"}`;
    return (
      <FailureScreen
        icon={isLocked ? "tab" : "database-alert-outline"}
        title={t(`${keyPrefix}Title`)}
        message={t(`${keyPrefix}Message`)}
        onRetry={lifecycle.retryUserLoad}
      />
    );
  }
  if (!isLoaded || (user && storageOwnerId !== user.id)) {
    return <SplashScreen />;
  }
  if (user && !routesQuery.data)
    return <RoutesPlaceholder query={routesQuery} />;
  const routes = routesQuery.data ?? initialRoutes;
  return <RoleNavigator key={role} role={role} routes={routes} />;
}
