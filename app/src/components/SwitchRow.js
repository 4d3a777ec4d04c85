import { Switch } from "react-native-paper";
import { ListRow } from "./ListRow";

/** A ListRow with a switch. */
export function SwitchRow({ title, value, onChange, disabled, ...props }) {
  return (
    <ListRow
      title={title}
      trailing={
        <Switch
          aria-label={title}
          hitSlop={12}
          value={value}
          disabled={disabled}
          onValueChange={onChange}
        />
      }
      {...props}
    />
  );
}
