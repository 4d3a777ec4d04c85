import { CheckboxIcon } from "~/components/CheckboxIcon";
import { ListRow } from "~/components/ListRow";
import { PresenceRow } from "./PresenceRow";

/** A checkbox that decides whether `person` is asked. */
export function RecipientRow({ person, recipients, style }) {
  const isChecked = recipients.isSelected(person);
  const checkboxProps = {
    role: "checkbox",
    "aria-checked": isChecked,
    leading: <CheckboxIcon isChecked={isChecked} />,
    trailing: null,
    style,
    onPress: () => recipients.togglePerson(person),
  };

  return person.basis ? (
    <PresenceRow person={person} {...checkboxProps} />
  ) : (
    <ListRow
      title={person.displayName}
      subtitle={person.email}
      {...checkboxProps}
    />
  );
}
