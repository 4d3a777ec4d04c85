import { tripSchema } from "@portolan/rules/schemas/trips.js";
import { useEffect, useState } from "react";
import { useFieldArray, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useDiscardGuard } from "~/hooks/useDiscardGuard";
import { useFocusedNavigation } from "~/hooks/useFocusedNavigation";
import { useServices } from "~/hooks/useServices";
import { useValidatedForm } from "~/hooks/useValidatedForm";
import { useFollowOffer } from "./useFollowOffer";

const EMPTY_LEG = { country: null, city: "", startDate: null, endDate: null };

const toFormValues = ({ title, legs }) => ({
  title,
  legs: legs.map(({ id, tripId, ...fields }) => fields),
});

/** @param {object} [trip] the trip to edit; without it the form creates one */
export function useTripForm(trip) {
  const { t } = useTranslation();
  const navigation = useFocusedNavigation();
  const { trips, feedback, platform } = useServices();
  const offerToFollow = useFollowOffer();
  // Fixed for the life of the form, so that a retry cannot create a second trip.
  const [tripId] = useState(() => trip?.id ?? platform.createId());

  const form = useValidatedForm({
    schema: tripSchema,
    subject: "trips",
    defaultValues: trip ? toFormValues(trip) : { title: "", legs: [EMPTY_LEG] },
    async onSubmit(fields) {
      await trips.saveTrip(tripId, fields);
      releaseGuard();
      navigation.popTo("TripDetail", { id: tripId });
      feedback.showMessage(t("trips.editor.saved"));
      offerToFollow(fields, trip);
    },
  });
  const { control, trigger, formState } = form;
  const releaseGuard = useDiscardGuard(formState.isDirty);
  const { fields, append, remove } = useFieldArray({ control, name: "legs" });

  // Changing one date can fix or cause an error on another field or leg.
  const legs = useWatch({ control, name: "legs" });
  useEffect(() => {
    if (formState.isSubmitted) trigger("legs");
  }, [legs, formState.isSubmitted, trigger]);

  async function removeLeg(index) {
    const { country, city, endDate } = legs[index];
    // `startDate` is left out, since a new leg copies it from the previous one.
    const isBlank = !country && !city && !endDate;
    const canRemove =
      isBlank ||
      (await feedback.confirm({
        title: t("trips.editor.legRemoval.title", { number: index + 1 }),
        message: t("trips.editor.legRemoval.message"),
        confirmLabel: t("trips.editor.legRemoval.confirm"),
        isDestructive: true,
      }));
    if (canRemove) remove(index);
  }

  return {
    form,
    legFields: fields,
    removeLeg,
    addLeg: () =>
      append(
        { ...EMPTY_LEG, startDate: legs.at(-1).endDate },
        { shouldFocus: false },
      ),
  };
}
