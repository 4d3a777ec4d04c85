import { SECOND_MS } from "@portolan/rules/durations.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "~/components/Button";
import { Icon } from "~/components/Icon";
import { Text } from "~/components/Text";
import { useAnnouncement } from "~/components/useAnnouncement";
import { useNow } from "~/hooks/useNow";
import { useServices } from "~/hooks/useServices";
import { useSettingsAction } from "~/hooks/useSettingsAction";
import { useTracking } from "~/hooks/useTracking";
import { RADIUS } from "~/theme/metrics";
import { useTheme } from "~/theme/useTheme";
import { isProblem } from "~/tracking/health";

/** "2:14:08" */
function formatElapsedTime(durationMs) {
  const seconds = Math.max(0, Math.floor(durationMs / SECOND_MS));
  const minutes = Math.floor(seconds / 60);
  const padUnit = (count) => String(count % 60).padStart(2, "0");
  return `${Math.floor(minutes / 60)}:${padUnit(minutes)}:${padUnit(seconds)}`;
}

/** The elapsed time, what the session achieves now, and the remedy for a problem. */
export function HealthCard({ startedAt }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { tracker } = useServices();
  const { health, appearance } = useTracking();
  const getSettingsAction = useSettingsAction();
  const now = useNow(SECOND_MS);
  const title = health && t(`tracking.health.${health}.title`);
  useAnnouncement(title);
  if (!health) return null;

  const { text, background } = tones[appearance.tone];
  const action = {
    locationOff: getSettingsAction("location"),
    noPermission: getSettingsAction("app"),
    foregroundOnly: getSettingsAction("app"),
    taskFailed: { label: t("common.retry"), onPress: tracker.restoreTask },
  }[health];

  return (
    <View style={[styles.card, { backgroundColor: background }]}>
      <Icon name={appearance.icon} size={40} color={text} />
      <Text
        role="timer"
        variant="display"
        color={text}
        maxFontSizeMultiplier={1.4}
        style={styles.timer}
      >
        {formatElapsedTime(now - new Date(startedAt))}
      </Text>
      <View
        role="status"
        aria-live="polite"
        testID="tracking-health"
        style={styles.status}
      >
        <Text variant="strong" color={text} style={styles.centered}>
          {title}
        </Text>
        {isProblem(health) && (
          <Text variant="caption" color={text} style={styles.centered}>
            {t(`tracking.health.${health}.message`)}
          </Text>
        )}
      </View>
      {action && (
        <Button
          isCompact
          variant="outlined"
          style={styles.action}
          {...action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: "center",
    gap: 2,
    padding: 18,
    borderRadius: RADIUS.action,
  },
  timer: { fontVariant: ["tabular-nums"] },
  status: { gap: 4, alignSelf: "stretch" },
  centered: { textAlign: "center" },
  action: { marginTop: 10 },
});
