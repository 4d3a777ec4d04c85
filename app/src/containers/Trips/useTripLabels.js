import { MINUTE_MS } from "@portolan/rules/durations.js";
import { getTripProgress, getTripStatus } from "@portolan/rules/trips.js";
import { useTranslation } from "react-i18next";
import { useNow } from "~/hooks/useNow";
import { useFormat } from "~/i18n/useFormat";

const getYear = (date) => date.slice(0, 4);

export function useTripLabels() {
  const { t } = useTranslation();
  const { formatDate, formatShortDate } = useFormat();
  const now = useNow(MINUTE_MS);

  return {
    /** "10 May – 18 May 2027", for a trip or a leg. */
    formatDateRange({ startDate, endDate }) {
      if (startDate === endDate) return formatDate(endDate);
      const isSameYear = getYear(startDate) === getYear(endDate);
      const formatStart = isSameYear ? formatShortDate : formatDate;
      return `${formatStart(startDate)} – ${formatDate(endDate)}`;
    },

    /** "Starts tomorrow", "Day 3 of 9" or "Ended". */
    formatProgress(trip) {
      const status = getTripStatus(trip, now);
      if (status === "past") return t("trips.progress.ended");
      const { dayNumber, dayCount } = getTripProgress(trip, now);
      return status === "current"
        ? t("trips.progress.day", { dayNumber, dayCount })
        : t("trips.progress.startsIn", { count: 1 - dayNumber });
    },

    /** "next: Kampala, 12 Jan", or null when no leg is left. */
    formatNextLeg(trip) {
      const { nextLeg } = getTripProgress(trip, now);
      if (!nextLeg) return null;
      const destination = `${nextLeg.city}, ${formatShortDate(nextLeg.startDate)}`;
      const isFirstLeg = nextLeg === trip.legs[0];
      return isFirstLeg
        ? destination
        : t("trips.progress.nextLeg", { destination });
    },
  };
}
