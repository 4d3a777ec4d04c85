import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { IconButton } from "~/components/IconButton";
import { useConfirmedAction } from "~/hooks/useConfirmedAction";
import { useFocusedNavigation } from "~/hooks/useFocusedNavigation";
import { useServices } from "~/hooks/useServices";

/** The header's Edit and Delete buttons. */
export function TripActions({ trip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { goBack } = useFocusedNavigation();
  const { trips, feedback } = useServices();

  const deletion = useConfirmedAction(
    {
      title: t("trips.delete.title"),
      message: t("trips.delete.message", { title: trip.title }),
      confirmLabel: t("common.delete"),
    },
    async () => {
      await trips.deleteTrip(trip.id);
      goBack();
      feedback.showMessage(t("trips.delete.done"));
    },
  );

  return (
    <>
      <IconButton
        tone="header"
        icon="pencil-outline"
        label={t("trips.editor.editTitle")}
        onPress={() => navigation.navigate("TripEditor", { id: trip.id })}
      />
      <IconButton
        tone="header"
        icon="trash-can-outline"
        label={t("trips.delete.action")}
        disabled={deletion.isBusy}
        onPress={deletion.run}
      />
    </>
  );
}
