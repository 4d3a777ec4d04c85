import { formatPhone } from "@portolan/rules/accounts.js";
import { describeViolation } from "@portolan/rules/fields.js";
import { formatCoordinates } from "@portolan/rules/geometry.js";
import { parseCoordinates } from "@portolan/rules/parseCoordinates.js";
import { ownPlaceSchema } from "@portolan/rules/schemas/places.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import * as z from "zod";
import { useConfirmedAction } from "~/hooks/useConfirmedAction";
import { useDiscardGuard } from "~/hooks/useDiscardGuard";
import { useFocusedNavigation } from "~/hooks/useFocusedNavigation";
import { useServices } from "~/hooks/useServices";
import { useValidatedForm } from "~/hooks/useValidatedForm";

const coordinatesSchema = z
  .string()
  .min(1)
  .refine(
    parseCoordinates,
    describeViolation(
      "invalid_coordinates",
      "Must be a latitude and a longitude",
    ),
  )
  .transform(parseCoordinates);

const formSchema = ownPlaceSchema
  .omit({ lat: true, lng: true })
  .extend({ coordinates: coordinatesSchema });

const toFormValues = (place) => ({
  type: place?.type ?? "hospital",
  name: place?.name ?? "",
  address: place?.address ?? "",
  phone: formatPhone(place?.phone ?? ""),
  representedCountry: place?.representedCountry ?? null,
  coordinates: place ? formatCoordinates(place) : "",
});

/** @param {object} [place] the place to edit; absent for a new one */
export function usePlaceForm(place) {
  const { t } = useTranslation();
  const { api, feedback, platform, serverCache } = useServices();
  const navigation = useFocusedNavigation();
  const [path] = useState(() => `/places/${place?.id ?? platform.createId()}`);

  const form = useValidatedForm({
    schema: formSchema,
    subject: "places",
    defaultValues: toFormValues(place),
    async onSubmit({ coordinates, ...fields }) {
      await api.put(path, { ...fields, ...coordinates });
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
