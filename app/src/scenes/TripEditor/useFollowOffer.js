import { getCountryName } from "@portolan/rules/countries/names.js";
import { getTripStatus, listTripCountries } from "@portolan/rules/trips.js";
import { useTranslation } from "react-i18next";
import { useAction } from "~/hooks/useAction";
import { useServices } from "~/hooks/useServices";

/**
 * Returns `offerToFollow(savedTrip, previousTrip)`, which asks about the
 * unfollowed countries that the save added.
 */
export function useFollowOffer() {
  const { t, i18n } = useTranslation();
  const { session, profile, feedback, clock } = useServices();

  async function offerToFollow(savedTrip, previousTrip) {
    if (getTripStatus(savedTrip, clock.now()) === "past") return;
    const { followedCountries } = session.getUser();
    const previousCountries = previousTrip
      ? listTripCountries(previousTrip)
      : [];
    const countries = listTripCountries(savedTrip).filter(
      (country) =>
        !followedCountries.includes(country) &&
        !previousCountries.includes(country),
    );
    if (countries.length === 0) return;

    const names = countries.map((code) => getCountryName(code, i18n.language));
    const isConfirmed = await feedback.confirm({
      title: t("trips.follow.title", { count: countries.length }),
      message: t("trips.follow.message", { countries: names.join(", ") }),
      confirmLabel: t("trips.follow.confirm"),
      dismissLabel: t("trips.follow.dismiss"),
    });
    if (!isConfirmed) return;
    await profile.followCountries(countries);
    feedback.showMessage(t("trips.follow.done"));
  }

  return useAction(offerToFollow).run;
}
