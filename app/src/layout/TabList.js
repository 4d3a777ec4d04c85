import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useRovingFocus } from "~/components/useRovingFocus";
import { TabButton } from "./TabButton";

/** The role's tabs in a row. */
export function TabList({ routes, activeName, navigation, isInHeader, style }) {
  const { t } = useTranslation();
  const getTabProps = useRovingFocus({
    values: routes.map(({ name }) => name),
    selectedValue: activeName,
    // A wide tab keeps its params, and so the record that is open beside its list.
    onSelect: (name) =>
      navigation.navigate(name, undefined, { merge: isInHeader }),
  });
  return (
    <View
      role="tablist"
      aria-label={t("common.navigation")}
      style={[styles.list, style]}
    >
      {routes.map(({ name, tab }, index) => (
        <TabButton
          key={name}
          tab={tab}
          isActive={name === activeName}
          isInHeader={isInHeader}
          {...getTabProps(index)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { flexDirection: "row" } });
