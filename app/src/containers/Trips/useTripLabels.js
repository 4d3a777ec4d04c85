import { MINUTE_MS } from "@portolan/rules/durations.js";
import { getTripProgress, getTripStatus } from "@portolan/rules/trips.js";
import { useTranslation } from "react-i18next";
import { useNow } from "~/hooks/useNow";
import { useFormat } from "~/i18n/useFormat";

const splitDate = (date) => date.split("-").map(Number);

export function useTripLabels() {
  const { t } = useTranslation();
  const { formatDate, formatShortDate } = useFormat();
  const now = useNow(MINUTE_MS);

  return {
    /** "10 – 18 May 2027", for a trip or a leg. */
    formatDateRange({ startDate, endDate }) {
      const [startYear, startMonth, startDay] = splitDate(startDate);
      const [endYear, endMonth] = splitDate(endDate);
      const endText = formatDate(endDate);
      if (startDate === endDate) return endText;
      if (startYear !== endYear) return `${formatDate(startDate)} – ${endText}`;
      const startText =
        startMonth === endMonth ? startDay : formatShortDate(startDate);
      return `${startText} – ${endText}`;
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
