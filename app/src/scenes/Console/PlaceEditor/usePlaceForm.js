import { ownPlaceSchema } from "@portolan/rules/places.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useConfirmedAction } from "~/hooks/useConfirmedAction";
import { useDiscardGuard } from "~/hooks/useDiscardGuard";
import { useFocusedNavigation } from "~/hooks/useFocusedNavigation";
import { useServices } from "~/hooks/useServices";
import { useValidatedForm } from "~/hooks/useValidatedForm";

const toFormValues = (place) => ({
  type: place?.type ?? "hospital",
  name: place?.name ?? "",
  address: place?.address ?? "",
  phone: place?.phone ?? "",
  representedCountry: place?.representedCountry ?? null,
  lat: place?.lat.toFixed(5) ?? "",
  lng: place?.lng.toFixed(5) ?? "",
});

/** @param {object} [place] the place to edit; absent for a new one */
export function usePlaceForm(place) {
  const { t } = useTranslation();
  const { api, feedback, platform, serverCache } = useServices();
  const navigation = useFocusedNavigation();
  const [path] = useState(() => `/places/${place?.id ?? platform.createId()}`);

  const form = useValidatedForm({
    schema: ownPlaceSchema,
    subject: "places",
    defaultValues: toFormValues(place),
    async onSubmit(values) {
      await api.put(path, values);
      closeEditor(t("places.editor.saved"));
    },
  });
  const releaseGuard = useDiscardGuard(form.formState.isDirty);

  function closeEditor(message) {
    serverCache.refresh(["places"]);
    feedback.showMessage(message);
    releaseGuard();
    navigation.popTo("Places");
  }

  const deletion = useConfirmedAction(
    {
      title: t("places.editor.deleteTitle"),
      message: t("places.editor.deleteMessage", { name: place?.name }),
      confirmLabel: t("common.delete"),
    },
    async () => {
      await api.delete(path);
      closeEditor(t("places.editor.deleted"));
    },
  );

  return { form, deletion };
}
