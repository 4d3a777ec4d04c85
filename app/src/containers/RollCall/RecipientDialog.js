import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { Dialog } from "~/components/Dialog";
import { PeopleList } from "./PeopleList";
import { RecipientRow } from "./RecipientRow";

/**
 * A Dialog that ticks people of `query` for a roll call. Other props go to Dialog.
 * @param {import("react").ReactNode} props.children the controls above the list
 */
export function RecipientDialog({ query, recipients, children, ...props }) {
  const { t } = useTranslation();
  return (
    <Dialog isList title={t("rollCalls.addPeople")} {...props}>
      <View style={styles.controls}>{children}</View>
      <Divider />
      <PeopleList
        query={query}
        renderRow={(person) => (
          <RecipientRow
            person={person}
            recipients={recipients}
            style={styles.row}
          />
        )}
      />
      <Divider />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 8, paddingHorizontal: 20, paddingBottom: 12 },
  row: { paddingHorizontal: 20 },
});
