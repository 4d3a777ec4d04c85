import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Notice } from "~/components/Notice";
import { RejectedItemActions } from "~/containers/RejectedItemActions";
import { useOutboxFormat } from "~/i18n/useOutboxFormat";

const TEXT_KEYS_BY_KIND = {
  report: { queued: "reports.mine.queued", rejected: "reports.mine.rejected" },
  photo: {
    queued: "reports.photo.queuedMessage",
    rejected: "reports.photo.rejected",
  },
};

/** Says how far a report and its photo have gone, and offers what to do after a rejection. */
export function DeliveryNotice({ report }) {
  const { t } = useTranslation();
  const { formatRejection } = useOutboxFormat();
  const navigation = useNavigation();
  const item = report.outboxItem ?? report.photoItem;

  if (!item) {
    return report.status === "sent" ? (
      <Notice tone="info" icon="check" message={t("reports.mine.sent")} />
    ) : null;
  }

  const text = t(TEXT_KEYS_BY_KIND[item.kind][item.status]);
  if (item.status === "queued") {
    return <Notice icon="clock-outline" message={text} />;
  }
  return (
    <>
      <Notice tone="error" title={text} message={formatRejection(item)} />
      <RejectedItemActions
        item={item}
        onDiscarded={item.kind === "report" ? navigation.goBack : undefined}
      />
    </>
  );
}
