import { useState } from "react";
import { useTranslation } from "react-i18next";
import { SectionTitle } from "~/components/SectionTitle";
import { Text } from "~/components/Text";
import { FeatureSwitches } from "~/containers/FeatureSwitches";
import { useMemberApi } from "~/hooks/useMemberApi";
import { useServices } from "~/hooks/useServices";
import { useFormat } from "~/i18n/useFormat";

/** A traveller's feature switches. Each moves at once, and moves back if saving fails. */
export function MemberPlan({ member }) {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  const { feedback } = useServices();
  const memberApi = useMemberApi();
  const [pendingChanges, setPendingChanges] = useState([]);

  async function saveChange(change) {
    setPendingChanges((changes) => [...changes, change]);
    try {
      await memberApi.changeMember(member.id, { features: change });
      feedback.showMessage(t("members.saved"));
    } catch (error) {
      feedback.showMessage(formatError(error));
    }
    setPendingChanges((changes) => changes.filter((other) => other !== change));
  }

  return (
    <>
      <SectionTitle title={t("members.plan.title")} />
      <FeatureSwitches
        features={Object.assign({}, member.features, ...pendingChanges)}
        onChange={saveChange}
      />
      <Text variant="caption">{t("members.plan.immediateEffect")}</Text>
    </>
  );
}
