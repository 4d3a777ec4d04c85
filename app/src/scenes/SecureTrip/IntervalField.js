import {
  INTERVALS_MIN,
  LOW_BATTERY_INTERVAL_MIN,
} from "@portolan/rules/tracking.js";
import { useTranslation } from "react-i18next";
import { Field } from "~/components/Field";
import { SegmentedControl } from "~/components/SegmentedControl";

/** @param {boolean} props.isForced a low battery overrides the choice for now */
export function IntervalField({ value, isForced, onChange }) {
  const { t } = useTranslation();
  const label = t("tracking.interval.label");
  const hint = isForced
    ? t("tracking.interval.forced", { intervalMin: LOW_BATTERY_INTERVAL_MIN })
    : t(`tracking.interval.hint${value}`);
  const options = INTERVALS_MIN.map((count) => ({
    value: count,
    label: t("common.units.minutes", { count }),
  }));
  return (
    <Field label={label} hint={hint}>
      <SegmentedControl
        label={label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
