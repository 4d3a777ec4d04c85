import { useTranslation } from "react-i18next";
import { ListRow } from "~/components/ListRow";
import { useNow } from "~/hooks/useNow";
import { useVicinityFormatter } from "~/hooks/useVicinityFormatter";
import { useFormat } from "~/i18n/useFormat";

/** A position's nearest town, with its accuracy and age when it has them. */
export function VicinityRow({ position: { accuracyM, recordedAt }, vicinity }) {
  const { t } = useTranslation();
  const { formatAge, formatDistance } = useFormat();
  const formatVicinity = useVicinityFormatter();
  const now = useNow();
  const quality = [
    accuracyM != null &&
      t("map.within", { distance: formatDistance(accuracyM) }),
    recordedAt && formatAge(recordedAt, now),
  ];
  return (
    <ListRow
      icon="map-marker"
      title={formatVicinity(vicinity)}
      subtitle={quality.filter(Boolean).join(" · ")}
    />
  );
}
