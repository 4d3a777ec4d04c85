import { PERSON_STATUSES } from "@portolan/rules/rollCalls.js";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconTile } from "~/components/IconTile";
import { Row } from "~/components/Row";
import { Text } from "~/components/Text";
import { Touchable } from "~/components/Touchable";
import { APPEARANCE_BY_STATUS } from "~/containers/RollCall/statusAppearance";
import { useFormat } from "~/i18n/useFormat";
import { defineStyles } from "~/theme/defineStyles";
import { RADIUS } from "~/theme/metrics";

/** The count of each status. A press filters by it, and a second press shows everyone. */
export function StatusFilter({ counts, value, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber } = useFormat();

  return (
    <Row
      role="group"
      aria-label={t("rollCalls.board.filter")}
      style={styles.tiles}
    >
      {PERSON_STATUSES.map((status) => (
        <Touchable
          key={status}
          role="checkbox"
          aria-checked={status === value}
          style={[styles.tile, status === value && styles.selected]}
          onPress={() => onChange(status === value ? null : status)}
        >
          <IconTile {...APPEARANCE_BY_STATUS[status]} />
          <View style={styles.labels}>
            <Text variant="heading">{formatNumber(counts[status])}</Text>
            <Text variant="caption">{t(`rollCalls.statuses.${status}`)}</Text>
          </View>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  tiles: { alignItems: "stretch" },
  tile: {
    flexDirection: "row",
    alignItems: "center",
    flexBasis: 136,
    flexGrow: 1,
    gap: 10,
    padding: 8,
    borderWidth: 2,
    borderColor: colors.hairline,
    borderRadius: RADIUS.card,
  },
  selected: { borderColor: colors.link, backgroundColor: colors.selected },
  labels: { flex: 1 },
}));
