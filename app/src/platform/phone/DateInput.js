import { getLocalDate } from "@portolan/rules/calendarDates.js";
import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Platform, StyleSheet } from "react-native";
import { Button } from "~/components/Button";
import { Dialog } from "~/components/Dialog";
import { SelectBox } from "~/components/SelectBox";
import { useFormat } from "~/i18n/useFormat";

// The picker deals in instants. Local noon is on the same day whatever the zone's rules.
const toLocalNoon = (date) => new Date(`${date}T12:00:00`);

/** @param {import("../interface").DateInputProps} props */
export function DateInput({ label, value, onChange, initialDate, isInvalid }) {
  const { t, i18n } = useTranslation();
  const { formatDate } = useFormat();
  // iOS has no dialog of its own, so ours holds the date until it is confirmed.
  const [draftDate, setDraftDate] = useState(null);

  function openPicker() {
    Keyboard.dismiss();
    const date = value || initialDate || getLocalDate(new Date());
    if (Platform.OS === "ios") return setDraftDate(date);
    DateTimePickerAndroid.open({
      mode: "date",
      value: toLocalNoon(date),
      onValueChange: (event, instant) => onChange(getLocalDate(instant)),
    });
  }

  function confirmDraft() {
    onChange(draftDate);
    setDraftDate(null);
  }

  return (
    <>
      <SelectBox
        label={label}
        value={value && formatDate(value)}
        placeholder={t("common.chooseDate")}
        icon="calendar"
        isInvalid={isInvalid}
        onPress={openPicker}
      />
      {draftDate && (
        <Dialog
          title={label}
          onDismiss={() => setDraftDate(null)}
          actions={<Button label={t("common.done")} onPress={confirmDraft} />}
        >
          <DateTimePicker
            mode="date"
            display="inline"
            locale={i18n.language}
            style={styles.calendar}
            value={toLocalNoon(draftDate)}
            onValueChange={(event, instant) =>
              setDraftDate(getLocalDate(instant))
            }
          />
        </Dialog>
      )}
    </>
  );
}

// The calendar has a fixed width, which exceeds the dialog's padded area on most iPhones.
const styles = StyleSheet.create({ calendar: { alignSelf: "center" } });
