import { getLinkingURL } from "expo-linking";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { Logo } from "~/components/Logo";
import { useServices } from "~/hooks/useServices";
import { FailureScreen } from "~/layout/FailureScreen";
import { defineStyles } from "~/theme/defineStyles";
import { getPathFromUrl } from "./linking";
import { RoleNavigator } from "./RoleNavigator";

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
  const styles = useStyles();
  const { session, storage, lifecycle } = useServices();
  const { isLoaded, user } = useStore(session.store);
  const storageOwnerId = useStore(storage.store, (state) => state.ownerId);
  const storageError = useStore(storage.store, (state) => state.error);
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
    return (
      <View style={styles.splash}>
        <Logo size={136} />
      </View>
    );
  }
  const role = user?.role ?? "anonymous";
  return <RoleNavigator key={role} role={role} />;
}

const useStyles = defineStyles(({ tones }) => ({
  splash: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: tones.header.background,
  },
}));
