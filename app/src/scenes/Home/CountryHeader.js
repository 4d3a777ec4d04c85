import { getCountryName } from "@portolan/rules/countries/names.js";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "~/components/Button";
import { CountryFlag } from "~/components/CountryFlag";
import { Icon } from "~/components/Icon";
import { Row } from "~/components/Row";
import { Text } from "~/components/Text";
import { Touchable } from "~/components/Touchable";
import { useIsLargeText } from "~/components/useIsLargeText";
import { CountryPicker } from "~/containers/CountryPicker";
import { useEmergencyNumbers } from "~/hooks/useEmergencyNumbers";
import { useLocalTimes } from "~/hooks/useLocalTimes";
import { TOUCH_SIZE } from "~/theme/metrics";

const MAX_SHORT_CODE_LENGTH = 6;
// A longer name would break mid-word at the title size on a 320-point screen.
const MAX_TITLE_LENGTH = 9;
const MAX_TITLE_FONT_SCALE = 1.6;

function EmergencyButton({ country }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const number = useEmergencyNumbers(country).numbers[0]?.number;
  const isShortCode = number?.length <= MAX_SHORT_CODE_LENGTH;
  const label = isShortCode ? number : t("home.emergencyFallback");
  return (
    <Button
      isCompact
      variant="outlined"
      icon="phone-alert"
      label={label}
      aria-label={`${t("assistance.card.title")}, ${label}`}
      style={styles.emergencyButton}
      onPress={() => navigation.navigate("EmergencyCard")}
    />
  );
}

function Summary({ leading, title, caption, captionColor }) {
  return (
    <>
      {leading}
      <View style={styles.flexible}>
        <Text
          variant={title.length > MAX_TITLE_LENGTH ? "heading" : "title"}
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        >
          {title}
        </Text>
        <Text variant="caption" color={captionColor}>
          {caption}
        </Text>
      </View>
    </>
  );
}

function DetectedCountry({ country, basis }) {
  const { t, i18n } = useTranslation();
  const times = useLocalTimes(country, { isDeviceThere: true });
  const captions = [t(`home.basis.${basis}`)];
  if (times.length === 1)
    captions.push(t("home.localTime", { time: times[0] }));
  return (
    <View accessible testID="current-country" style={styles.summary}>
      <Summary
        leading={<CountryFlag country={country} size={34} />}
        title={getCountryName(country, i18n.language)}
        caption={captions.join(" · ")}
      />
    </View>
  );
}

function ChosenCountry({ country, onChooseCountry }) {
  const { t, i18n } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <Touchable
        testID="current-country"
        style={styles.summary}
        onPress={() => setIsPicking(true)}
      >
        {country ? (
          <Summary
            leading={<CountryFlag country={country} size={34} />}
            title={getCountryName(country, i18n.language)}
            caption={`${t("home.basis.choice")} · ${t("home.changeCountry")}`}
            captionColor="link"
          />
        ) : (
          <Summary
            leading={<Icon name="earth" size={40} color="muted" />}
            title={t("home.unknownCountry")}
            caption={t("home.chooseCountry")}
            captionColor="link"
          />
        )}
      </Touchable>
      {isPicking && (
        <CountryPicker
          value={country}
          onSelect={onChooseCountry}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

/** The current country, how it was found, and its emergency number. */
export function CountryHeader({ country, basis, onChooseCountry }) {
  const isDetected = basis === "position" || basis === "trip";
  const isLargeText = useIsLargeText();
  return (
    <Row>
      <View style={isLargeText ? styles.fullWidth : styles.flexible}>
        {isDetected ? (
          <DetectedCountry country={country} basis={basis} />
        ) : (
          <ChosenCountry country={country} onChooseCountry={onChooseCountry} />
        )}
      </View>
      <EmergencyButton country={country} />
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    minHeight: TOUCH_SIZE,
  },
  flexible: { flex: 1 },
  fullWidth: { width: "100%" },
  emergencyButton: { gap: 4, paddingHorizontal: 12 },
});
