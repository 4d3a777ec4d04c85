import { roundSearchPosition, sortByDistance } from "@portolan/rules/places.js";
import { useTranslation } from "react-i18next";
import { QueryPlaceholder } from "~/components/QueryPlaceholder";
import { SectionTitle } from "~/components/SectionTitle";
import { useApiQuery } from "~/hooks/useApiQuery";
import { PlacesByType } from "./Places/PlacesByType";

const TYPES = ["hospital", "police"];

/** A title and a card of the hospitals and police stations nearest to `position`. */
export function NearestPlaces({ position }) {
  const { t } = useTranslation();
  const params = roundSearchPosition(position);
  const query = useApiQuery({
    queryKey: ["places", "nearest", params],
    path: "/poi/nearest",
    params,
    select: (area) => ({
      ...area,
      items: sortByDistance(area.items, position),
    }),
  });
  return (
    <>
      <SectionTitle title={t("places.nearestHelp")} />
      {query.data ? (
        <PlacesByType area={query.data} types={TYPES} countPerType={2} />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </>
  );
}
