import { FEATURES } from "@portolan/rules/accounts.js";
import { useTranslation } from "react-i18next";
import { Card } from "~/components/Card";
import { IconTile } from "~/components/IconTile";
import { SwitchRow } from "~/components/SwitchRow";

const TILE_BY_FEATURE = {
  assistance: { icon: "lifebuoy", tone: "assistance" },
  tracking: { icon: "map-marker-path", tone: "primary" },
  secureTrip: { icon: "shield-check", tone: "live" },
};

/**
 * A card with a switch for each plan feature.
 * @param {(change: object) => void} props.onChange receives the one feature that changed
 */
export function FeatureSwitches({ features, onChange }) {
  const { t } = useTranslation();
  return (
    <Card>
      {FEATURES.map((feature) => {
        const { icon, tone } = TILE_BY_FEATURE[feature];
        return (
          <SwitchRow
            key={feature}
            leading={
              <IconTile
                icon={icon}
                tone={features[feature] ? tone : "locked"}
              />
            }
            title={t(`members.fields.${feature}`)}
            subtitle={t(`members.plan.hints.${feature}`)}
            value={features[feature]}
            onChange={(isOn) => onChange({ [feature]: isOn })}
          />
        );
      })}
    </Card>
  );
}
