import { formatPhone } from "@portolan/rules/accounts.js";
import { getCountryName } from "@portolan/rules/countries/names.js";
import { MINUTE_MS } from "@portolan/rules/durations.js";
import { isBatteryLow } from "@portolan/rules/tracking.js";
import { findCurrentLeg } from "@portolan/rules/trips.js";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Badge } from "~/components/Badge";
import { Card } from "~/components/Card";
import { ListRow } from "~/components/ListRow";
import { NearestPlaces } from "~/containers/NearestPlaces";
import { PositionDetails } from "~/containers/PositionDetails";
import { useDeviceActions } from "~/hooks/useDeviceActions";
import { useNow } from "~/hooks/useNow";
import { useFormat } from "~/i18n/useFormat";
import { defineStyles } from "~/theme/defineStyles";
import { CaseMap } from "./CaseMap";

function BatteryRow({ messages }) {
  const { t } = useTranslation();
  const { formatPercent, formatAge } = useFormat();
  const now = useNow();
  const reading = messages.findLast(({ batteryPct }) => batteryPct !== null);
  if (!reading) {
    return (
      <ListRow
        icon="battery-unknown"
        title={t("assistance.details.noBattery")}
      />
    );
  }

  const isLow = isBatteryLow(reading.batteryPct);
  return (
    <ListRow
      icon={isLow ? "battery-10" : "battery-70"}
      title={t("assistance.details.battery", {
        level: formatPercent(reading.batteryPct),
      })}
      subtitle={t("assistance.details.batteryAge", {
        age: formatAge(reading.sentAt, now),
      })}
      badges={
        isLow && (
          <Badge tone="error" label={t("assistance.details.lowBattery")} />
        )
      }
    />
  );
}

function CallBackRow({ phone }) {
  const { t } = useTranslation();
  const { dialNumber } = useDeviceActions();
  if (!phone)
    return <ListRow icon="phone-off" title={t("assistance.details.noPhone")} />;
  return (
    <ListRow
      icon="phone"
      title={formatPhone(phone)}
      subtitle={t("assistance.details.callBack")}
      onPress={() => dialNumber(phone)}
    />
  );
}

function TripRow({ trip }) {
  const { t, i18n } = useTranslation();
  const { formatShortDate } = useFormat();
  const leg = findCurrentLeg([trip], useNow(MINUTE_MS));
  const subtitle = leg
    ? t("assistance.details.leg", {
        city: leg.city,
        country: getCountryName(leg.country, i18n.language),
        date: formatShortDate(leg.endDate),
      })
    : t("assistance.details.betweenLegs");
  return <ListRow icon="bag-suitcase" title={trip.title} subtitle={subtitle} />;
}

/** What an operator needs in order to act: where the traveller is, and how to reach them. */
export function TravellerDetails({ assistCase, messages }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { traveller, vicinity, currentTrip } = assistCase;
  const hasPosition = assistCase.lat !== null;

  return (
    <ScrollView tabIndex={0} style={styles.pane}>
      <Card style={styles.rows}>
        {hasPosition && <CaseMap assistCase={assistCase} messages={messages} />}
        {hasPosition ? (
          <PositionDetails position={assistCase} vicinity={vicinity} />
        ) : (
          <ListRow
            icon="map-marker-question"
            title={t("assistance.position.unknown")}
            subtitle={t("assistance.details.askPosition")}
          />
        )}
        <CallBackRow phone={traveller.phone} />
        <ListRow
          icon="translate"
          title={t(`assistance.details.speaks.${traveller.locale}`)}
        />
        <BatteryRow messages={messages} />
        {currentTrip && <TripRow trip={currentTrip} />}
      </Card>
      {hasPosition && (
        <View style={styles.places}>
          <NearestPlaces position={assistCase} />
        </View>
      )}
    </ScrollView>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  pane: { backgroundColor: colors.card },
  rows: { borderWidth: 0, borderBottomWidth: 1, borderRadius: 0 },
  places: { gap: 12, padding: 14 },
}));
