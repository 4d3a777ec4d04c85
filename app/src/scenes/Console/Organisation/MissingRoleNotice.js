import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Notice } from "~/components/Notice";
import { useApiQuery } from "~/hooks/useApiQuery";
import { getMemberCountsQuery } from "~/stores/administrationQueries";

/**
 * Warns while nobody can receive what travellers send.
 * @param {"operator"|"watcher"} props.role
 */
export function MissingRoleNotice({ role }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const counts = useApiQuery(getMemberCountsQuery({ role })).data;
  if (counts?.active !== 0) return null;
  return (
    <Notice
      title={t(`organisation.missingRole.${role}.title`)}
      message={t(`organisation.missingRole.${role}.message`)}
      action={{
        label: t(`organisation.missingRole.${role}.action`),
        onPress: () => navigation.navigate("InviteMember", { role }),
      }}
    />
  );
}
