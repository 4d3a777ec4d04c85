import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "~/components/Icon";
import { Text } from "~/components/Text";

export function MapUnavailable() {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <Icon name="map-outline" size={32} color="muted" />
      <Text variant="caption" style={styles.text}>
        {t("map.unavailable")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    padding: 16,
  },
  text: { textAlign: "center" },
});
