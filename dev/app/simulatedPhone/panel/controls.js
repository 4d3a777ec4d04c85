import { View } from "react-native";
import { Switch } from "react-native-paper";
import { useStore } from "zustand";
import { Row } from "~/components/Row";
import { Text } from "~/components/Text";
import { Touchable } from "~/components/Touchable";
import { defineStyles } from "~/theme/defineStyles";
import { useTheme } from "~/theme/useTheme";
import { phoneStore } from "../phoneStore";

export function Section({ title, children }) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Text variant="label" role="heading" aria-level={3}>
        {title}
      </Text>
      {children}
    </View>
  );
}

/** A switch bound to a boolean `field` of the phone's state. */
export function Toggle({ label, field }) {
  const styles = useStyles();
  const value = useStore(phoneStore, (state) => state[field]);
  return (
    <View style={styles.toggle}>
      <Text variant="caption" color="text">
        {label}
      </Text>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={(isOn) => phoneStore.setState({ [field]: isOn })}
      />
    </View>
  );
}

/**
 * Compact radio buttons bound to a `field` of the phone's state.
 * @param {[value: unknown, label: string][]} props.options
 */
export function Choice({
  label,
  field,
  options,
  onChange = (value) => phoneStore.setState({ [field]: value }),
}) {
  const styles = useStyles();
  const selectedColor = useTheme().tones.primary.text;
  const selectedValue = useStore(phoneStore, (state) => state[field]);
  return (
    <Row role="radiogroup" aria-label={label} style={styles.options}>
      {options.map(([value, optionLabel]) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={optionLabel}
            role="radio"
            aria-checked={isSelected}
            style={[styles.option, isSelected && styles.selectedOption]}
            onPress={() => onChange(value)}
          >
            <Text variant="caption" color={isSelected ? selectedColor : "text"}>
              {optionLabel}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = defineStyles(({ colors, tones }) => ({
  section: {
    gap: 8,
    paddingTop: 12,
    borderTopColor: colors.hairline,
    borderTopWidth: 1,
  },
  toggle: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  options: { gap: 4 },
  option: {
    flexGrow: 1,
    alignItems: "center",
    padding: 6,
    borderRadius: 8,
    backgroundColor: colors.page,
  },
  selectedOption: { backgroundColor: tones.primary.background },
}));
