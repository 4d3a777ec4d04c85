import { Icon } from "./Icon";

/** The picture of a checkbox, to lead a row that has the role. */
export function CheckboxIcon({ isChecked }) {
  return isChecked ? (
    <Icon name="checkbox-marked" color="link" />
  ) : (
    <Icon name="checkbox-blank-outline" color="muted" />
  );
}
