import { HOUR_MS, MINUTE_MS } from "./durations.js";
import { getTodayRange } from "./trips.js";

export const ANSWER_STATUSES = ["safe", "need_help", "not_there"];

/** In the board's order. */
export const PERSON_STATUSES = ["need_help", "waiting", "safe", "not_there"];

/** The message that a new roll call starts with. */
export const MESSAGE_TEMPLATE_BY_LOCALE = {
  en: "A serious incident has been reported in the country. Please tell us now whether you are safe.",
  fr: "Un incident grave a été signalé dans le pays. Dites-nous dès maintenant si vous êtes en sécurité.",
};

const ARRIVAL_WINDOW_MS = 72 * HOUR_MS;
const MIN_REMINDER_INTERVAL_MS = MINUTE_MS;

/**
 * The dates that put a leg in a country's whereabouts: it ends on or after
 * `earliestDate` and starts by `lastArrivalDate`. One that starts after
 * `latestDate` is an arrival.
 */
export const getPresenceWindow = (country, now) => ({
  ...getTodayRange(country, now),
  lastArrivalDate: getTodayRange(country, Number(now) + ARRIVAL_WINDOW_MS)
    .latestDate,
});

/** A repeated request, or two watchers acting together, sends one reminder. */
export const isReminderAllowed = ({ remindedAt }, now) =>
  !remindedAt || now - new Date(remindedAt) >= MIN_REMINDER_INTERVAL_MS;

export const getRollCallMessage = ({ message, translations }, locale) =>
  translations[locale] ?? message;
