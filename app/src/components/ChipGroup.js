import { Chip } from "./Chip";
import { Row } from "./Row";
import { useRovingFocus } from "./useRovingFocus";

/**
 * One choice among wrapping chips.
 * @param {string} props.label the group's accessible name
 * @param {{value: unknown, label: string, icon?: string}[]} props.options
 */
export function ChipGroup({ label, options, value, onChange, style }) {
  const getOptionProps = useRovingFocus({
    values: options.map((option) => option.value),
    selectedValue: value,
    onSelect: onChange,
  });
  return (
    <Row role="radiogroup" aria-label={label} style={style}>
      {options.map((option, index) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          {...getOptionProps(index)}
        />
      ))}
    </Row>
  );
}
