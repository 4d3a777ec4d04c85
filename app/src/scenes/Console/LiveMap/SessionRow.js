import { SECOND_MS } from "@portolan/rules/durations.js";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Avatar } from "~/components/Avatar";
import { Icon } from "~/components/Icon";
import { ListRow } from "~/components/ListRow";
import { Text } from "~/components/Text";
import { useNow } from "~/hooks/useNow";
import { useVicinity } from "~/hooks/useVicinity";
import { useVicinityFormatter } from "~/hooks/useVicinityFormatter";
import { useFormat } from "~/i18n/useFormat";
import { StatusBadge } from "./StatusBadge";

function FixAge({ recordedAt }) {
  const age = useFormat().formatAge(recordedAt, useNow(5 * SECOND_MS));
  return <Text variant="caption">{age}</Text>;
}

function FixVicinity({ fix }) {
  const formatVicinity = useVicinityFormatter();
  return <Text variant="caption">{formatVicinity(useVicinity(fix))}</Text>;
}

export const SessionRow = memo(function SessionRow({
  session,
  status,
  isSelected,
  onSelect,
}) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const { id, traveller, lastFix, hasLowBattery } = session;

  return (
    <ListRow
      testID="session-row"
      title={traveller.displayName}
      subtitle={!lastFix && t("liveMap.noFix")}
      maxLines={2}
      isSelected={isSelected}
      leading={<Avatar name={traveller.displayName} tone={status.tone} />}
      trailing={null}
      badges={
        <>
          <StatusBadge status={status} />
          {lastFix && <FixAge recordedAt={lastFix.recordedAt} />}
        </>
      }
      onPress={() => onSelect(id)}
    >
      {/* The key keeps a recycled row from showing another traveller's town. */}
      {lastFix && <FixVicinity key={id} fix={lastFix} />}
      {hasLowBattery && (
        <View style={styles.battery}>
          <Icon name="battery-alert-variant-outline" size={15} color="error" />
          <Text variant="label" color="error" style={styles.batteryLabel}>
            {t("liveMap.lowBattery", {
              level: formatPercent(lastFix.batteryPct),
            })}
          </Text>
        </View>
      )}
    </ListRow>
  );
});

const styles = StyleSheet.create({
  battery: { flexDirection: "row", alignItems: "center", gap: 2 },
  batteryLabel: { flexShrink: 1 },
});
