import { Chip } from "./Chip";
import { Row } from "./Row";

/**
 * One choice among wrapping chips.
 * @param {string} props.label the group's accessible name
 * @param {{value: unknown, label: string, icon?: string}[]} props.options
 */
export function ChipGroup({ label, options, value, onChange }) {
  return (
    <Row role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}
