import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { Notice } from "~/components/Notice";
import { Photo } from "~/components/Photo";
import { useServices } from "~/hooks/useServices";
import { toDataUri } from "~/images/toDataUri";

/** A report's photo, or why it cannot be shown. Renders nothing for a report without one. */
export function ReportPhoto({ report }) {
  const { t } = useTranslation();
  const { reports } = useServices();
  const hasPhoto = Boolean(report.photoPath ?? report.photoItem);
  const { data, error, refetch } = useQuery({
    queryKey: ["reportPhotos", report.id],
    queryFn: async () => toDataUri(await reports.readPhoto(report)),
    enabled: hasPhoto,
    // Never downloaded twice, even when a reconnection refreshes every query.
    staleTime: "static",
  });

  if (!hasPhoto) {
    const isExpected = report.expectsPhoto && !report.outboxItem;
    return isExpected ? (
      <Notice
        tone="neutral"
        icon="image-outline"
        message={t("reports.photo.expected")}
      />
    ) : null;
  }
  if (error) {
    return (
      <Notice
        tone="neutral"
        icon="image-off-outline"
        message={t("reports.photo.loadFailed")}
        action={{ label: t("common.retry"), onPress: () => refetch() }}
      />
    );
  }
  return <Photo uri={data} label={t("reports.photo.name")} />;
}
