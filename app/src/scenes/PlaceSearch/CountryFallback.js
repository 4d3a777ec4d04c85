import { useTranslation } from "react-i18next";
import { Notice } from "~/components/Notice";
import { CountrySelect } from "~/containers/CountrySelect";
import { LocationNotice } from "~/containers/LocationNotice";

/** Without a position or a chosen area, says why and offers the country to centre on instead. */
export function CountryFallback({ scope }) {
  const { t } = useTranslation();
  const { position, country, canLocate, isLocating, chooseCountry } = scope;
  if (position || scope.hasChosenArea) return null;

  const message = t(
    country ? "places.centredOnCountry" : "places.chooseCountry",
  );
  return (
    <>
      {canLocate ? (
        <Notice
          tone="neutral"
          icon="crosshairs-question"
          title={t(
            isLocating ? "assistance.position.locating" : "places.noPosition",
          )}
          message={message}
        />
      ) : (
        <LocationNotice message={message} />
      )}
      <CountrySelect
        label={t("common.country")}
        value={country}
        onChange={chooseCountry}
      />
    </>
  );
}
