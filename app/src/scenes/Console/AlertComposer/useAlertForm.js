import { isAlertCurrent, isMailedSeverity } from "@portolan/rules/alerts.js";
import { getCountryName } from "@portolan/rules/countries/names.js";
import { newAlertSchema } from "@portolan/rules/schemas/alerts.js";
import { useRef, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import * as z from "zod";
import { useApiQuery } from "~/hooks/useApiQuery";
import { useDiscardGuard } from "~/hooks/useDiscardGuard";
import { useFocusedNavigation } from "~/hooks/useFocusedNavigation";
import { useServices } from "~/hooks/useServices";
import { useValidatedForm } from "~/hooks/useValidatedForm";
import { TABS_ROUTE } from "~/navigation/linking";
import { getReachQuery } from "~/stores/alerts/alertQueries";
import { toAlertInput, toFormValues } from "./formValues";

const formSchema = z.preprocess(toAlertInput, newAlertSchema);

/** Says how many people the alert reaches, and whether by mail too. */
function useReachText(control) {
  const { t } = useTranslation();
  const [country, severity] = useWatch({
    control,
    name: ["country", "severity"],
  });
  const count = useApiQuery(getReachQuery(country)).data?.count;
  if (count === undefined) return t("alerts.reach.unknown");
  if (count === 0) return t("alerts.reach.nobody");
  return t(
    isMailedSeverity(severity) ? "alerts.reach.appAndMail" : "alerts.reach.app",
    { count },
  );
}

/**
 * @param {"publication"|"correction"} mode
 * @returns the form of useValidatedForm, with `reachText`
 */
export function useAlertForm(mode, draft) {
  const { t, i18n } = useTranslation();
  const navigation = useFocusedNavigation();
  const { api, alerts, feedback, platform, clock } = useServices();
  const [id] = useState(() => draft.id ?? platform.createId());
  const attemptCount = useRef(0);

  async function saveAlert(input) {
    if (mode === "correction") return api.put(`/alerts/${id}`, input);
    attemptCount.current += 1;
    const alert = await api.post("/alerts", { ...input, id });
    // An attempt whose reply was lost may have stored text that was edited since.
    return attemptCount.current > 1 ? api.put(`/alerts/${id}`, input) : alert;
  }

  /** Repeats the country and severity, which decide who is notified and how. */
  function confirmPublication({ country, severity }) {
    const summary = `${getCountryName(country, i18n.language)} · ${t(`alerts.severityTitle.${severity}`)}`;
    return feedback.confirm({
      title: t("alerts.publication.question"),
      message: `${summary}\n\n${reachText}`,
      confirmLabel: t("alerts.publication.confirm"),
    });
  }

  async function submitAlert(input) {
    if (!isAlertCurrent(input, clock.now())) {
      form.setError("expiresAt", { message: t("alerts.expiry.past") });
      return;
    }
    if (mode === "publication" && !(await confirmPublication(input))) return;

    alerts.applyAlert(await saveAlert(input));
    feedback.showMessage(t(`alerts.${mode}.done`));
    releaseGuard();
    navigation.popTo(TABS_ROUTE, { screen: "AdminAlerts", params: { id } });
  }

  const form = useValidatedForm({
    schema: formSchema,
    defaultValues: toFormValues(draft, i18n.language),
    onSubmit: submitAlert,
  });
  const reachText = useReachText(form.control);
  const releaseGuard = useDiscardGuard(form.formState.isDirty);
  return { ...form, reachText };
}
