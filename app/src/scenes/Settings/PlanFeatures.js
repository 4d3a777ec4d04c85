import { FEATURES } from "@portolan/rules/accounts.js";
import { useTranslation } from "react-i18next";
import { Card } from "~/components/Card";
import { Icon } from "~/components/Icon";
import { ListRow } from "~/components/ListRow";
import { SectionTitle } from "~/components/SectionTitle";
import { Text } from "~/components/Text";
import { useUser } from "~/hooks/useUser";

export function PlanFeatures() {
  const { t } = useTranslation();
  const { features } = useUser();
  return (
    <>
      <SectionTitle title={t("settings.plan.title")} />
      <Card>
        {FEATURES.map((feature) => (
          <ListRow
            key={feature}
            leading={
              features[feature] ? (
                <Icon name="check-circle" color="link" />
              ) : (
                <Icon name="lock" color="muted" />
              )
            }
            title={t(`settings.plan.${feature}`)}
            subtitle={t(
              features[feature] ? "settings.plan.included" : "common.notInPlan",
            )}
          />
        ))}
      </Card>
      <Text variant="caption">{t("settings.plan.hint")}</Text>
    </>
  );
}
