import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Notice } from "~/components/Notice";
import { useRoleStaffing } from "~/hooks/useRoleStaffing";

/**
 * Warns while nobody can receive what travellers send.
 * @param {"operator"|"watcher"} props.role
 */
export function MissingRoleNotice({ role }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const staffing = useRoleStaffing(role);
  if (!staffing || staffing === "active") return null;

  const keyPrefix = `organisation.missingRole.${role}`;
  const isInvited = staffing === "invited";
  const inviteAction = {
    label: t(`${keyPrefix}.action`),
    onPress: () => navigation.navigate("InviteMember", { role }),
  };
  return (
    <Notice
      title={t(`${keyPrefix}.${isInvited ? "invitedTitle" : "title"}`)}
      message={t(`${keyPrefix}.message`)}
      action={!isInvited && inviteAction}
    />
  );
}
