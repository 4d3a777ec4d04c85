import {
  getCountryFlag,
  getCountryName,
} from "@portolan/rules/countries/names.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ICON_BY_ALERT_SEVERITY } from "~/components/AlertSeverity";
import { Card } from "~/components/Card";
import { Icon } from "~/components/Icon";
import { Text } from "~/components/Text";
import { useTheme } from "~/theme/useTheme";

/**
 * An alert's full text under a band of its severity's colour.
 * @param {object} props.alert already localized; `country` is null in an unfinished draft
 * @param {string} [props.locale] the language of the band, when not the app's
 * @param {boolean} [props.isEnded] greys the band
 */
export function AlertCard({ alert, locale, isEnded }) {
  const { i18n } = useTranslation();
  const language = locale ?? i18n.language;
  const t = i18n.getFixedT(language);
  const { country, severity, category, title, body } = alert;
  const tone = useTheme().tones[isEnded ? "stale" : `severity${severity}`];
  const subtitleParts = [
    country &&
      `${getCountryFlag(country)} ${getCountryName(country, language)}`,
    t(`alerts.category.${category}`),
  ];

  return (
    <Card>
      <View style={[styles.band, { backgroundColor: tone.background }]}>
        <Icon
          name={ICON_BY_ALERT_SEVERITY[severity]}
          size={32}
          color={tone.text}
        />
        <View style={styles.bandLabels}>
          <Text variant="heading" color={tone.text}>
            {t(`alerts.severityTitle.${severity}`)}
          </Text>
          <Text color={tone.text}>
            {subtitleParts.filter(Boolean).join(" · ")}
          </Text>
        </View>
      </View>
      <View style={styles.content}>
        <Text selectable variant="title" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text selectable style={styles.body}>
          {body}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  band: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  bandLabels: { flex: 1 },
  content: { gap: 12, padding: 16 },
  body: { fontSize: 16, lineHeight: 24 },
});
