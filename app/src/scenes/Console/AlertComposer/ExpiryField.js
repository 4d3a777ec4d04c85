import { addDays, getDateInTimeZone } from "@portolan/rules/calendarDates.js";
import { DAY_MS } from "@portolan/rules/durations.js";
import { dateSchema } from "@portolan/rules/fields.js";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ChipGroup } from "~/components/ChipGroup";
import { Field } from "~/components/Field";
import { useServices } from "~/hooks/useServices";
import { useFormat } from "~/i18n/useFormat";

const DURATIONS_MS = [DAY_MS, 3 * DAY_MS, 7 * DAY_MS];
const DEFAULT_DAY_COUNT = 14;

/** A date and time without an offset is read in the device's time zone. */
const toEndOfDay = (date) => new Date(`${date}T23:59:59`).toISOString();

/** Sets `expiresAt` from a duration, a last day, or no expiry. */
export function ExpiryField({ control }) {
  const { t } = useTranslation();
  const { formatShortDuration, formatDateTime } = useFormat();
  const {
    clock,
    platform: { DateInput },
  } = useServices();
  const { field, fieldState, formState } = useController({
    control,
    name: "expiresAt",
  });
  const savedExpiry = formState.defaultValues.expiresAt;
  const [choice, setChoice] = useState(savedExpiry ? "unchanged" : "never");
  const [lastDate, setLastDate] = useState(null);
  const defaultLastDate = addDays(
    getDateInTimeZone(clock.now(), "UTC"),
    DEFAULT_DAY_COUNT,
  );

  const options = [
    savedExpiry && {
      value: "unchanged",
      label: t("alerts.expiry.unchanged"),
      getExpiry: () => savedExpiry,
    },
    { value: "never", label: t("alerts.expiry.never"), getExpiry: () => null },
    ...DURATIONS_MS.map((durationMs) => ({
      value: durationMs,
      label: formatShortDuration(durationMs),
      getExpiry: () =>
        new Date(clock.now().getTime() + durationMs).toISOString(),
    })),
    {
      value: "date",
      label: t("alerts.expiry.onDate"),
      getExpiry: () => toEndOfDay(defaultLastDate),
    },
  ].filter(Boolean);

  function selectChoice(value) {
    setChoice(value);
    setLastDate(defaultLastDate);
    field.onChange(
      options.find((option) => option.value === value).getExpiry(),
    );
  }

  function selectLastDate(date) {
    setLastDate(date);
    // A date that is still being typed keeps the previous expiry.
    if (dateSchema.safeParse(date).success) field.onChange(toEndOfDay(date));
  }

  return (
    <Field
      label={t("alerts.expiry.label")}
      error={fieldState.error?.message}
      hint={
        field.value
          ? t("alerts.expiry.hint", { time: formatDateTime(field.value) })
          : t("alerts.expiry.neverHint")
      }
    >
      <ChipGroup
        label={t("alerts.expiry.label")}
        options={options}
        value={choice}
        onChange={selectChoice}
      />
      {choice === "date" && (
        <DateInput
          label={t("alerts.expiry.lastDay")}
          value={lastDate}
          isInvalid={fieldState.invalid}
          onChange={selectLastDate}
        />
      )}
    </Field>
  );
}
