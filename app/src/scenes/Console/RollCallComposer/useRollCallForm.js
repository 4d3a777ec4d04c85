import { getOtherLocale } from "@portolan/rules/alerts.js";
import { COUNTRY_CODES } from "@portolan/rules/fields.js";
import { MESSAGE_TEMPLATE_BY_LOCALE } from "@portolan/rules/rollCalls.js";
import { newRollCallSchema } from "@portolan/rules/schemas/rollCalls.js";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useRecipients } from "~/containers/RollCall/useRecipients";
import { useApiQuery } from "~/hooks/useApiQuery";
import { useDiscardGuard } from "~/hooks/useDiscardGuard";
import { useFocusedNavigation } from "~/hooks/useFocusedNavigation";
import { useServices } from "~/hooks/useServices";
import { useValidatedForm } from "~/hooks/useValidatedForm";
import { TABS_ROUTE } from "~/navigation/linking";
import {
  ROLL_CALLS_KEY,
  WHEREABOUTS_COUNTRIES_QUERY,
} from "~/stores/rollCalls/rollCallQueries";

/** How many people are in `country` or arriving; null until it is chosen and loaded. */
function useHeadcount(country) {
  const { data } = useApiQuery(WHEREABOUTS_COUNTRIES_QUERY);
  if (!country || !data) return null;
  const summary = data.items.find((item) => item.country === country);
  return summary ? summary.presentCount + summary.arrivingCount : 0;
}

/** @returns {{form: object, country: string|null, recipients: object}} */
export function useRollCallForm(initialCountry) {
  const { t, i18n } = useTranslation();
  const navigation = useFocusedNavigation();
  const { api, feedback, platform, serverCache } = useServices();
  const [id] = useState(() => platform.createId());
  const otherLocale = getOtherLocale(i18n.language);

  async function startRollCall(values) {
    const { addedUserIds, removedUserIds } = recipients;
    const isConfirmed = await feedback.confirm({
      title: t("rollCalls.composer.question"),
      message: t("rollCalls.composer.effect"),
      confirmLabel: t("rollCalls.composer.confirm"),
    });
    if (!isConfirmed) return;

    await api.post("/roll-calls", { ...values, addedUserIds, removedUserIds });
    serverCache.refresh(ROLL_CALLS_KEY);
    feedback.showMessage(t("rollCalls.composer.done"));
    releaseGuard();
    navigation.popTo(TABS_ROUTE, { screen: "RollCalls", params: { id } });
  }

  const form = useValidatedForm({
    schema: newRollCallSchema,
    defaultValues: {
      id,
      country: COUNTRY_CODES.includes(initialCountry) ? initialCountry : null,
      message: MESSAGE_TEMPLATE_BY_LOCALE[i18n.language],
      translations: { [otherLocale]: MESSAGE_TEMPLATE_BY_LOCALE[otherLocale] },
    },
    onSubmit: startRollCall,
  });
  const country = useWatch({ control: form.control, name: "country" });
  const recipients = useRecipients(country, useHeadcount(country));
  const releaseGuard = useDiscardGuard(
    form.formState.isDirty || recipients.hasChanges,
  );
  return { form, country, recipients };
}
