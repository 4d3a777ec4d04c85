import { useTranslation } from "react-i18next";
import { Notice } from "~/components/Notice";
import { SavedPlaces } from "~/containers/SavedPlaces";
import { useSavedAreas } from "~/hooks/useSavedAreas";
import { ScrollColumn } from "~/layout/Column";
import { CountryFallback } from "./CountryFallback";

export function OfflineResults({ scope, types }) {
  const { t } = useTranslation();
  const hasSavedPlaces = useSavedAreas().length > 0;
  return (
    <ScrollColumn>
      <Notice
        tone="neutral"
        icon="cloud-off-outline"
        title={t("places.offline.title")}
        message={t(`places.offline.${hasSavedPlaces ? "saved" : "noneSaved"}`)}
      />
      <CountryFallback scope={scope} />
      <SavedPlaces
        preferredTown={scope.destination?.city}
        types={types.length > 0 ? types : undefined}
      />
    </ScrollColumn>
  );
}
