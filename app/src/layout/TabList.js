import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { TabButton } from "./TabButton";

/** The role's tabs in a row. */
export function TabList({ routes, activeName, navigation, isInHeader, style }) {
  const { t } = useTranslation();
  return (
    <View
      role="tablist"
      aria-label={t("common.navigation")}
      style={[styles.list, style]}
    >
      {routes.map(({ name, tab }) => (
        <TabButton
          key={name}
          tab={tab}
          isActive={name === activeName}
          isInHeader={isInHeader}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { flexDirection: "row" } });
