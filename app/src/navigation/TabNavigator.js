import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useIsWide } from "~/hooks/useIsWide";
import { TabList } from "~/layout/TabList";
import { TabsContext } from "~/layout/TabsContext";
import { defineStyles } from "~/theme/defineStyles";

const Tab = createBottomTabNavigator();

/** A role's tabs. On a wide Console the header shows them instead of a bottom bar. */
export function TabNavigator({ routes }) {
  const styles = useStyles();
  const isWide = useIsWide();

  const renderTabBar = ({ state, navigation, insets }) =>
    !isWide && (
      <TabList
        routes={routes}
        activeName={state.routes[state.index].name}
        navigation={navigation}
        style={[
          styles.tabBar,
          {
            paddingBottom: insets.bottom,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      />
    );

  return (
    <TabsContext value={routes}>
      <Tab.Navigator
        backBehavior="history"
        screenOptions={{ headerShown: false }}
        tabBar={renderTabBar}
      >
        {routes.map(({ name, getComponent }) => (
          <Tab.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Tab.Navigator>
    </TabsContext>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  tabBar: {
    backgroundColor: colors.card,
    borderTopColor: colors.hairline,
    borderTopWidth: 1,
  },
}));
