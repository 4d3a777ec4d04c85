import { formatPhone } from "@portolan/rules/accounts.js";
import {
  getCallingCode,
  getDrivingSide,
} from "@portolan/rules/countries/facts.js";
import { getCountryName } from "@portolan/rules/countries/names.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "~/components/Button";
import { Card } from "~/components/Card";
import { CountryFlag } from "~/components/CountryFlag";
import { ListRow } from "~/components/ListRow";
import { Row } from "~/components/Row";
import { StatRow } from "~/components/StatRow";
import { Text } from "~/components/Text";
import { useDeviceActions } from "~/hooks/useDeviceActions";
import { useEmergencyNumbers } from "~/hooks/useEmergencyNumbers";
import { useLocalTimes } from "~/hooks/useLocalTimes";
import { useFormat } from "~/i18n/useFormat";

function NumberButton({ number, service }) {
  const { t } = useTranslation();
  const { dialNumber } = useDeviceActions();
  const label = [
    formatPhone(number),
    service && t(`sheets.services.${service}`),
  ]
    .filter(Boolean)
    .join(" · ");
  return (
    <Button
      isCompact
      variant="outlined"
      icon="phone"
      label={label}
      aria-label={t("common.callNumber", { number: label })}
      style={styles.number}
      onPress={() => dialNumber(number)}
    />
  );
}

function EmergencyNumbers({ country }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { numbers, source } = useEmergencyNumbers(country);
  if (numbers.length === 0) {
    return (
      <Text style={styles.numbers}>{t("sheets.essentials.noNumbers")}</Text>
    );
  }
  return (
    <View style={styles.numbers}>
      <Text variant="label">{t("sheets.essentials.numbers")}</Text>
      <Row>
        {numbers.map((entry, index) => (
          <NumberButton key={index} {...entry} />
        ))}
      </Row>
      <Text variant="caption">
        {t("common.source", {
          name: source.name,
          date: formatDate(source.date),
        })}
      </Text>
    </View>
  );
}

/** A country's local time, calling code, driving side and emergency numbers, all offline. */
export function EssentialsCard({ country, hasTitle }) {
  const { t, i18n } = useTranslation();
  const times = useLocalTimes(country);
  const stats = [
    times.length === 1
      ? { label: t("sheets.essentials.localTime"), value: times[0] }
      : {
          label: t("sheets.essentials.regionalTime"),
          value: `${times[0]} – ${times.at(-1)}`,
        },
    {
      label: t("sheets.essentials.callingCode"),
      value: getCallingCode(country) ?? t("sheets.essentials.noCallingCode"),
    },
    {
      label: t("sheets.essentials.drivingSide"),
      value: t(`sheets.essentials.${getDrivingSide(country)}`),
    },
  ];
  return (
    <Card>
      {hasTitle && (
        <ListRow
          leading={<CountryFlag country={country} />}
          title={getCountryName(country, i18n.language)}
        />
      )}
      <StatRow stats={stats} />
      <EmergencyNumbers country={country} />
    </Card>
  );
}

const styles = StyleSheet.create({
  numbers: { gap: 8, padding: 14 },
  number: { flexGrow: 1, paddingHorizontal: 10 },
});
