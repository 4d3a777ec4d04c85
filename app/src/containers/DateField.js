import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { FormField } from "~/components/FormField";
import { IconButton } from "~/components/IconButton";
import { useServices } from "~/hooks/useServices";

function ClearableDateInput({ isOptional, ...props }) {
  const { t } = useTranslation();
  const { DateInput } = useServices().platform;
  return (
    <View style={styles.row}>
      <View style={styles.input}>
        <DateInput {...props} />
      </View>
      {isOptional && Boolean(props.value) && (
        <IconButton
          icon="close"
          label={t("common.clearField", { label: props.label })}
          onPress={() => props.onChange(null)}
        />
      )}
    </View>
  );
}

/**
 * A FormField for a `YYYY-MM-DD` date, or null.
 * @param {boolean} [props.isOptional] offers to clear the date
 * @param {string} [props.initialDate] where an empty picker opens
 */
export function DateField(props) {
  return <FormField input={ClearableDateInput} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  input: { flex: 1 },
});
