import { FEATURES } from "@portolan/rules/accounts.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/Button";
import { Dialog } from "~/components/Dialog";
import { Field } from "~/components/Field";
import { Notice } from "~/components/Notice";
import { SegmentedControl } from "~/components/SegmentedControl";
import { useAction } from "~/hooks/useAction";
import { useMemberApi } from "~/hooks/useMemberApi";
import { useServices } from "~/hooks/useServices";
import { useFormat } from "~/i18n/useFormat";

/** Turns features on or off for every selected member. */
export function BulkFeaturesDialog({ selection, onDismiss }) {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  const { feedback } = useServices();
  const memberApi = useMemberApi();
  const [features, setFeatures] = useState({});
  const [error, setError] = useState(null);

  const options = [
    { value: null, label: t("members.selection.keep") },
    { value: true, label: t("members.selection.turnOn") },
    { value: false, label: t("members.selection.turnOff") },
  ];

  function changeFeature(feature, value) {
    const changed = { ...features, [feature]: value };
    if (value === null) delete changed[feature];
    setFeatures(changed);
  }

  const save = useAction(async () => {
    const { updated } = await memberApi.changeFeatures(
      selection.requestBody,
      features,
    );
    feedback.showMessage(t("members.selection.updated", { count: updated }));
    selection.toggleActive();
  }, setError);

  return (
    <Dialog
      title={t("members.selection.planTitle", { count: selection.count })}
      actions={
        <Button
          isCompact
          label={t("common.save")}
          disabled={Object.keys(features).length === 0}
          isBusy={save.isBusy}
          onPress={save.run}
        />
      }
      onDismiss={onDismiss}
    >
      {FEATURES.map((feature) => (
        <Field key={feature} label={t(`members.fields.${feature}`)}>
          <SegmentedControl
            label={t(`members.fields.${feature}`)}
            options={options}
            value={features[feature] ?? null}
            onChange={(value) => changeFeature(feature, value)}
          />
        </Field>
      ))}
      {Object.values(features).includes(false) && (
        <Notice message={t("members.plan.immediateEffect")} />
      )}
      {error && <Notice tone="error" message={formatError(error)} />}
    </Dialog>
  );
}
