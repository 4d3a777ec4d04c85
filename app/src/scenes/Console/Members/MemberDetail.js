import { formatPhone } from "@portolan/rules/accounts.js";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Avatar } from "~/components/Avatar";
import { Card } from "~/components/Card";
import { ListRow } from "~/components/ListRow";
import { Notice } from "~/components/Notice";
import { QueryPlaceholder } from "~/components/QueryPlaceholder";
import { Row } from "~/components/Row";
import { SectionTitle } from "~/components/SectionTitle";
import { Text } from "~/components/Text";
import { RecentAuditEntries } from "~/containers/RecentAuditEntries";
import { useAction } from "~/hooks/useAction";
import { useApiQuery } from "~/hooks/useApiQuery";
import { useMemberApi } from "~/hooks/useMemberApi";
import { useServices } from "~/hooks/useServices";
import { ScrollColumn } from "~/layout/Column";
import { getMemberQuery } from "~/stores/administrationQueries";
import { MemberAccess } from "./MemberAccess";
import { MemberPlan } from "./MemberPlan";
import { MemberStatusBadge } from "./MemberStatusBadge";

function MemberHeading({ member: { displayName, email, status, active } }) {
  return (
    <View style={styles.heading}>
      <Avatar name={displayName} tone={active ? "primary" : "stale"} />
      <View style={styles.identity}>
        <Row style={styles.nameRow}>
          <Text
            variant="title"
            role="heading"
            aria-level={2}
            style={styles.name}
          >
            {displayName}
          </Text>
          <MemberStatusBadge status={status} />
        </Row>
        <Text selectable color="muted">
          {email}
        </Text>
      </View>
    </View>
  );
}

function InvitationNotice({ member: { id, mailFailure } }) {
  const { t } = useTranslation();
  const { feedback } = useServices();
  const memberApi = useMemberApi();
  const { run, isBusy } = useAction(async () => {
    const { queued } = await memberApi.resendInvitations({ ids: [id] });
    feedback.showMessage(t("members.invitationsQueued", { count: queued }));
  });
  const sentences = [
    t("members.detail.notAccepted"),
    mailFailure && t("members.detail.wrongAddress"),
  ];
  return (
    <Notice
      tone="info"
      icon="email-outline"
      message={sentences.filter(Boolean).join(" ")}
      action={{ label: t("members.detail.resend"), isBusy, onPress: run }}
    />
  );
}

export function MemberDetail({ memberId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useApiQuery(getMemberQuery(memberId));
  const member = query.data;
  if (!member || query.error?.code === "not_found")
    return <QueryPlaceholder query={query} />;

  const { role, phone, status, mailFailure } = member;
  return (
    <ScrollColumn>
      <MemberHeading member={member} />
      {mailFailure && (
        <Notice
          tone="error"
          title={t("members.detail.mailFailed")}
          message={
            mailFailure.smtpResponse
              ? t("members.detail.mailRefused", {
                  response: mailFailure.smtpResponse,
                })
              : t("members.detail.mailExpired")
          }
        />
      )}
      {status === "invited" && <InvitationNotice member={member} />}
      {role === "traveller" && <MemberPlan member={member} />}

      <SectionTitle
        title={t("members.detail.profile")}
        action={{
          label: t("common.edit"),
          onPress: () => navigation.navigate("EditMember", { id: memberId }),
        }}
      />
      <Card>
        <ListRow
          icon="badge-account-outline"
          title={t(`members.roles.${role}`)}
          subtitle={t(`members.roleHints.${role}`)}
        />
        <ListRow
          icon="web"
          title={t(`common.languages.${member.locale}`)}
          subtitle={t("members.localeHint")}
        />
        <ListRow
          icon="phone-outline"
          title={phone ? formatPhone(phone) : t("members.detail.noPhone")}
        />
      </Card>

      <MemberAccess member={member} />
      <RecentAuditEntries memberId={memberId} />
    </ScrollColumn>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: 12 },
  identity: { flex: 1 },
  nameRow: { rowGap: 2 },
  name: { maxWidth: "100%" },
});
