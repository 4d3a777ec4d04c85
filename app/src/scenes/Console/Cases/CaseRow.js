import { SECOND_MS } from "@portolan/rules/durations.js";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Avatar } from "~/components/Avatar";
import { Badge } from "~/components/Badge";
import { CaseStatusBadge } from "~/components/CaseStatusBadge";
import { ListRow } from "~/components/ListRow";
import { Text } from "~/components/Text";
import { useNow } from "~/hooks/useNow";
import { useUser } from "~/hooks/useUser";
import { useFormat } from "~/i18n/useFormat";
import { formatCasePreview } from "~/stores/assistance/formatCasePreview";

function AssignmentBadge({ assistCase: { status, assignedTo, assigneeName } }) {
  const { t } = useTranslation();
  const isOwn = assignedTo === useUser()?.id;
  if (status !== "in_progress") return <CaseStatusBadge status={status} />;
  if (isOwn) return <Badge tone="info" label={t("common.you")} />;
  return <Badge label={assigneeName.split(" ")[0]} />;
}

function WaitingTime({ since }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const duration = formatDuration(useNow(SECOND_MS) - Date.parse(since));
  return (
    <Text variant="label" color="error">
      {t("assistance.queue.waiting", { duration })}
    </Text>
  );
}

export function CaseRow({ assistCase, isSelected, onPress }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { traveller, waitingSince, closedAt } = assistCase;
  const unreadCount = closedAt ? 0 : assistCase.unreadCount.operator;

  return (
    <ListRow
      testID="case-row"
      leading={<Avatar name={traveller.displayName} />}
      title={traveller.displayName}
      subtitle={formatCasePreview(t, assistCase)}
      maxLines={1}
      isSelected={isSelected}
      trailing={null}
      badges={
        <>
          <AssignmentBadge assistCase={assistCase} />
          {unreadCount > 0 && (
            <View
              role="img"
              aria-label={t("assistance.unread", { count: unreadCount })}
            >
              <Badge tone="primary" icon="message-text" label={unreadCount} />
            </View>
          )}
        </>
      }
      onPress={onPress}
    >
      {waitingSince && <WaitingTime since={waitingSince} />}
      {closedAt && <Text variant="caption">{formatDateTime(closedAt)}</Text>}
    </ListRow>
  );
}
