import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Card } from "~/components/Card";
import { IconTile } from "~/components/IconTile";
import { ListRow } from "~/components/ListRow";
import { QueryPlaceholder } from "~/components/QueryPlaceholder";
import { Text } from "~/components/Text";
import { useApiQuery } from "~/hooks/useApiQuery";
import { useNow } from "~/hooks/useNow";
import { useFormat } from "~/i18n/useFormat";
import { MAIL_STATUS_QUERY } from "~/stores/administrationQueries";

function QueueRow({ waitingCount, outage }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const waitingText = t("organisation.mail.waiting", { count: waitingCount });

  if (outage) {
    const isBusy = outage.cause === "busy";
    return (
      <ListRow
        leading={
          <IconTile
            icon="email-alert-outline"
            tone={isBusy ? "report" : "assistance"}
          />
        }
        title={t(
          isBusy ? "organisation.mail.delayed" : "organisation.mail.failing",
        )}
        subtitle={t("organisation.mail.outageSummary", {
          time: formatDateTime(outage.startedAt),
          waiting: waitingText,
        })}
      >
        <Text variant="caption" color="text">
          {t(`organisation.mail.causes.${outage.cause}`)}
        </Text>
      </ListRow>
    );
  }
  return waitingCount > 0 ? (
    <ListRow
      leading={<IconTile icon="email-fast-outline" />}
      title={waitingText}
      subtitle={t("organisation.mail.priorityHint")}
    />
  ) : (
    <ListRow
      leading={<IconTile icon="email-check-outline" tone="success" />}
      title={t("organisation.mail.idle")}
    />
  );
}

/** The state of the mail queue, and the members whose mail failed. */
export function MailStatus() {
  const { t } = useTranslation();
  const { formatAge } = useFormat();
  const navigation = useNavigation();
  const now = useNow();
  const query = useApiQuery(MAIL_STATUS_QUERY);
  if (!query.data)
    return (
      <Card>
        <QueryPlaceholder query={query} />
      </Card>
    );

  const { waitingCount, outage, failures, failureCount } = query.data;
  const unlistedCount = failureCount - failures.length;
  return (
    <Card>
      <QueueRow waitingCount={waitingCount} outage={outage} />
      {failures.map(({ userId, displayName, email, failedAt }) => (
        <ListRow
          key={userId}
          leading={<IconTile icon="email-remove-outline" tone="error" />}
          title={t("organisation.mail.undelivered", { name: displayName })}
          subtitle={`${email} · ${formatAge(failedAt, now)}`}
          onPress={() => navigation.navigate("Members", { id: userId })}
        />
      ))}
      {unlistedCount > 0 && (
        <ListRow
          title={t("organisation.mail.moreFailures", { count: unlistedCount })}
        />
      )}
    </Card>
  );
}
