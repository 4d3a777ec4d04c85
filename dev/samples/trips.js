import { randomUUID } from "node:crypto";
import { addDays } from "@portolan/rules/calendarDates.js";
import { getTodayRange } from "@portolan/rules/trips.js";

// A trip is [memberKey, title, ...legs]; a leg is [country, city, startOffset,
// endOffset], in days from today in Kenya.
const TRIPS = [
  [
    "traveller",
    "East Africa site visits",
    ["KE", "Nairobi", -2, 4],
    ["UG", "Kampala", 4, 6],
  ],
  ["traveller", "Supplier audit", ["JP", "Osaka", 24, 29]],
  ["traveller", "Energy trade fair", ["AE", "Abu Dhabi", -48, -44]],
  ["limited", "Revue de projet", ["BR", "São Paulo", 9, 14]],
  ["tom", "Water project survey", ["KE", "Garissa", -3, 5]],
  [
    "sam",
    "Coastal depots",
    ["KE", "Mombasa", -5, -1],
    ["KE", "Malindi", -1, 3],
  ],
  ["ana", "Chantier géothermique", ["KE", "Nakuru", -6, 8]],
  [
    "priya",
    "Partner workshops",
    ["KE", "Nairobi", -1, 2],
    ["IN", "Mumbai", 2, 7],
  ],
  [
    "yann",
    "Tournée des agences",
    ["SN", "Dakar", -4, 2],
    ["KE", "Nairobi", 2, 9],
  ],
  [
    "mei",
    "Regional sales tour",
    ["KE", "Nairobi", -2, 1],
    ["NG", "Lagos", 1, 5],
  ],
];

const SHEET = {
  country: "KE",
  kind: "security",
  phase: "during",
  locale: "en",
  title: "Our rules for site visits (sample)",
  bodyMarkdown: `## Before you set off

1. Book a company driver through the travel desk.
2. Start **Secure my trip** for any journey outside town.

If your plans change, [call the duty officer](tel:+33199001234).`,
  translation: {
    locale: "fr",
    title: "Nos règles pour les visites de site (exemple)",
    bodyMarkdown: `## Avant de partir

1. Réservez un chauffeur de l’entreprise auprès du service voyages.
2. Lancez **Sécuriser mon trajet** pour tout déplacement hors de la ville.

Si votre programme change, [appelez la permanence](tel:+33199001234).`,
  },
};

const SAMPLE_SUFFIX_BY_LOCALE = { en: "(sample)", fr: "(exemple)" };

const toLeg = ([country, city, startOffset, endOffset], today) => ({
  country,
  city,
  startDate: addDays(today, startOffset),
  endDate: addDays(today, endOffset),
});

export async function loadSampleTrips({ context: { clock }, members }) {
  const today = getTodayRange("KE", clock.now()).latestDate;
  for (const [memberKey, title, ...legs] of TRIPS) {
    const member = members[memberKey];
    await member.request("PUT", `/trips/${randomUUID()}`, {
      title: `${title} ${SAMPLE_SUFFIX_BY_LOCALE[member.locale]}`,
      legs: legs.map((leg) => toLeg(leg, today)),
    });
  }
  await members.admin.request("PUT", `/sheets/${randomUUID()}`, SHEET);
}
