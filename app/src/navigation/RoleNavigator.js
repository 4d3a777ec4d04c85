import {
  DefaultTheme,
  getActionFromState,
  getStateFromPath,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useServices } from "~/hooks/useServices";
import { useTheme } from "~/theme/useTheme";
import { addBasePath, createLinking, TABS_ROUTE } from "./linking";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator();

/** Opens the pending deep link, when this role has a screen at its path. */
function usePendingLink({ navigationRef, linking, isEnabled }) {
  const { deepLinks } = useServices();
  const pendingPath = useStore(deepLinks.store, (state) => state.pendingPath);
  useEffect(() => {
    if (!isEnabled || !pendingPath) return;
    deepLinks.setPendingPath(null);
    const state = getStateFromPath(addBasePath(pendingPath), linking.config);
    if (state)
      navigationRef.dispatch(getActionFromState(state, linking.config));
  }, [isEnabled, pendingPath, deepLinks, linking, navigationRef]);
}

function useDocumentTitle() {
  const { t } = useTranslation();
  const count = useStore(
    useServices().feedback.store,
    (state) => state.titleCount,
  );
  return {
    formatter(options) {
      const parts = new Set(
        [options?.title, t("common.appName")].filter(Boolean),
      );
      return (count > 0 ? `(${count}) ` : "") + [...parts].join(" · ");
    },
  };
}

/** Every screen that `role` may open: its tabs, with a stack above them. */
export function RoleNavigator({ role, routes }) {
  const { isDark, colors } = useTheme();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const linking = useMemo(() => createLinking(routes), [routes]);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.page },
    }),
    [isDark, colors],
  );
  const documentTitle = useDocumentTitle();
  usePendingLink({
    navigationRef,
    linking,
    isEnabled: isReady && role !== "anonymous",
  });

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      documentTitle={documentTitle}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {routes.tabRoutes.length > 0 && (
          <Stack.Screen name={TABS_ROUTE}>
            {() => <TabNavigator routes={routes.tabRoutes} />}
          </Stack.Screen>
        )}
        {routes.stackRoutes.map(({ name, getComponent }) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
