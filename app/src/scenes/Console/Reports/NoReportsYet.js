import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card } from "~/components/Card";
import { EmptyState } from "~/components/EmptyState";
import { IconTile } from "~/components/IconTile";
import { ListRow } from "~/components/ListRow";
import { Text } from "~/components/Text";
import { useRoleStaffing } from "~/hooks/useRoleStaffing";

const ICON_BY_ROLE = {
  operator: "lifebuoy",
  watcher: "shield-account",
  traveller: "bag-suitcase",
};

function SetupStep({ role, isDone }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t(`organisation.setup.${role}.title`);
  if (isDone) {
    return (
      <ListRow
        leading={<IconTile icon="check" tone="success" />}
        title={title}
        subtitle={t("common.done")}
      />
    );
  }
  return (
    <ListRow
      leading={<IconTile icon={ICON_BY_ROLE[role]} tone="primary" />}
      title={title}
      subtitle={t(`organisation.setup.${role}.hint`)}
      onPress={() =>
        role === "traveller"
          ? navigation.navigate("Members")
          : navigation.navigate("InviteMember", { role })
      }
    />
  );
}

/** An admin's first screen. It lists the setup steps until each role has a member. */
export function NoReportsYet() {
  const { t } = useTranslation();
  const staffingByRole = {
    operator: useRoleStaffing("operator"),
    watcher: useRoleStaffing("watcher"),
    traveller: useRoleStaffing("traveller"),
  };
  const staffings = Object.values(staffingByRole);

  if (staffings.includes(null) || !staffings.includes("none")) {
    return (
      <EmptyState
        icon="flag-outline"
        title={t("reports.console.emptyTitle")}
        message={t("reports.console.emptyMessage")}
      />
    );
  }
  return (
    <View style={styles.setup}>
      <Text variant="heading" role="heading" aria-level={2}>
        {t("organisation.setup.title")}
      </Text>
      <Text color="muted">{t("organisation.setup.message")}</Text>
      <Card>
        {Object.entries(staffingByRole).map(([role, staffing]) => (
          <SetupStep key={role} role={role} isDone={staffing !== "none"} />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ setup: { gap: 12, padding: 16 } });
