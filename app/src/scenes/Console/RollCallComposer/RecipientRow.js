import { Icon } from "~/components/Icon";
import { ListRow } from "~/components/ListRow";
import { PresenceRow } from "~/containers/RollCall/PresenceRow";
import { defineStyles } from "~/theme/defineStyles";

/** A checkbox that decides whether `person` is asked. */
export function RecipientRow({ person, recipients }) {
  const styles = useStyles();
  const isChecked = recipients.isSelected(person);
  const checkboxProps = {
    role: "checkbox",
    "aria-checked": isChecked,
    leading: (
      <Icon
        name={isChecked ? "checkbox-marked" : "checkbox-blank-outline"}
        color={isChecked ? "link" : "muted"}
      />
    ),
    trailing: null,
    style: styles.row,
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

const useStyles = defineStyles(({ colors }) => ({
  row: { backgroundColor: colors.card },
}));
