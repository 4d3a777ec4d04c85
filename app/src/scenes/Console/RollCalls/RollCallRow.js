import { getCountryName } from "@portolan/rules/countries/names.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Badge } from "~/components/Badge";
import { CountryFlag } from "~/components/CountryFlag";
import { ListRow } from "~/components/ListRow";
import { Row } from "~/components/Row";
import { Text } from "~/components/Text";
import { APPEARANCE_BY_STATUS } from "~/containers/RollCall/statusAppearance";
import { useFormat } from "~/i18n/useFormat";
import { CountsBar } from "./CountsBar";

export function RollCallRow({ rollCall, ...props }) {
  const { t, i18n } = useTranslation();
  const { formatDateTime } = useFormat();
  const { country, startedAt, closedAt, counts } = rollCall;

  return (
    <ListRow
      testID="roll-call-row"
      title={getCountryName(country, i18n.language)}
      subtitle={formatDateTime(startedAt)}
      leading={<CountryFlag country={country} size={28} />}
      {...props}
    >
      <View style={styles.progress}>
        <CountsBar counts={counts} />
        <Text variant="caption">
          {t("rollCalls.list.progress", {
            count: counts.total - counts.waiting,
            total: counts.total,
          })}
        </Text>
        <Row>
          {closedAt ? (
            <Badge icon="lock-outline" label={t("rollCalls.list.closed")} />
          ) : (
            <Badge
              tone="info"
              icon="access-point"
              label={t("rollCalls.list.open")}
            />
          )}
          {counts.need_help > 0 && (
            <Badge
              {...APPEARANCE_BY_STATUS.need_help}
              label={t("rollCalls.list.needHelp", { count: counts.need_help })}
            />
          )}
        </Row>
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({ progress: { gap: 6, marginTop: 6 } });
