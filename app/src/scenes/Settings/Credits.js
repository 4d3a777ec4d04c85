import { useTranslation } from "react-i18next";
import { Card } from "~/components/Card";
import { Icon } from "~/components/Icon";
import { ListRow } from "~/components/ListRow";
import { Text } from "~/components/Text";
import { useDeviceActions } from "~/hooks/useDeviceActions";
import { Screen } from "~/layout/Screen";

const SOURCES = [
  {
    key: "osm",
    name: "OpenStreetMap",
    url: "https://www.openstreetmap.org/copyright",
  },
  {
    key: "airports",
    name: "OurAirports",
    url: "https://ourairports.com/data/",
  },
  { key: "embassies", name: "Wikidata", url: "https://www.wikidata.org/" },
  { key: "towns", name: "GeoNames", url: "https://www.geonames.org/" },
  {
    key: "terrain",
    name: "Natural Earth",
    url: "https://www.naturalearthdata.com/",
  },
  {
    key: "borders",
    name: "country-coder",
    url: "https://github.com/rapideditor/country-coder",
  },
  { key: "names", name: "Unicode CLDR", url: "https://cldr.unicode.org/" },
  {
    key: "numbers",
    name: "libphonenumber",
    url: "https://github.com/google/libphonenumber",
  },
];

/** Credits the public data which the app shows. */
export function Credits() {
  const { t } = useTranslation();
  const { openUrl } = useDeviceActions();
  return (
    <Screen title={t("settings.credits")}>
      <Card>
        {SOURCES.map(({ key, name, url }) => (
          <ListRow
            key={key}
            role="link"
            title={name}
            subtitle={t(`places.credits.${key}`)}
            trailing={<Icon name="open-in-new" size={20} color="muted" />}
            onPress={() => openUrl(url)}
          />
        ))}
      </Card>
      <Text variant="caption">{t("places.credits.note")}</Text>
    </Screen>
  );
}
