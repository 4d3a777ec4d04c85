import { canEraseMember } from "@portolan/rules/members.js";
import { useTranslation } from "react-i18next";
import { Card } from "~/components/Card";
import { Icon } from "~/components/Icon";
import { ListRow } from "~/components/ListRow";
import { SectionTitle } from "~/components/SectionTitle";
import { useAction } from "~/hooks/useAction";
import { useMemberApi } from "~/hooks/useMemberApi";
import { useSelectedId } from "~/hooks/useSelectedId";
import { useServices } from "~/hooks/useServices";
import { useFormat } from "~/i18n/useFormat";

/**
 * A row that asks, runs `onConfirm`, and reports the result.
 * @param {string} props.action a key of `members.access` in the translations
 */
function ConfirmedActionRow({
  action,
  member,
  icon,
  isDestructive,
  onConfirm,
}) {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  const { feedback } = useServices();
  const getText = (part) =>
    t(`members.access.${action}.${part}`, {
      name: member.displayName,
      count: member.deviceCount,
    });

  async function confirmAction() {
    const isConfirmed = await feedback.confirm({
      title: getText("question"),
      message: getText("consequence"),
      confirmLabel: getText("confirm"),
      isDestructive,
    });
    if (!isConfirmed) return;
    await onConfirm();
    feedback.showMessage(getText("done"));
  }

  const { run, isBusy } = useAction(confirmAction, (error) =>
    feedback.showMessage(
      error.details?.reason === "last_admin"
        ? t("members.lastAdmin")
        : formatError(error),
    ),
  );

  return (
    <ListRow
      leading={<Icon name={icon} color={isDestructive ? "error" : "link"} />}
      title={getText("title")}
      subtitle={getText("hint")}
      aria-busy={isBusy}
      onPress={run}
    />
  );
}

export function MemberAccess({ member }) {
  const { t } = useTranslation();
  const memberApi = useMemberApi();
  const [, setSelectedId] = useSelectedId();
  const { id, active } = member;

  async function eraseMember() {
    await memberApi.eraseMember(id);
    setSelectedId(undefined);
  }

  return (
    <>
      <SectionTitle title={t("members.access.title")} />
      <Card>
        {member.deviceCount > 0 && (
          <ConfirmedActionRow
            action="signOut"
            member={member}
            icon="logout"
            onConfirm={() => memberApi.signOutMember(id)}
          />
        )}
        <ConfirmedActionRow
          action={active ? "deactivate" : "reactivate"}
          member={member}
          icon={active ? "account-cancel-outline" : "account-check-outline"}
          isDestructive={active}
          onConfirm={() => memberApi.changeMember(id, { active: !active })}
        />
        {canEraseMember(member) && (
          <ConfirmedActionRow
            isDestructive
            action="erase"
            member={member}
            icon="delete-outline"
            onConfirm={eraseMember}
          />
        )}
      </Card>
    </>
  );
}
