import { DAY_MS, HOUR_MS, MINUTE_MS } from "@portolan/rules/durations.js";

const SAMPLE_LABELS = {
  en: {
    prefix: "Sample:",
    note: "This is a sample alert, not real safety information.",
  },
  fr: {
    prefix: "Exemple\u00a0:",
    note: "Cette alerte est un exemple, pas une véritable information de sécurité.",
  },
};

const ALERTS = [
  {
    country: "KE",
    category: "security",
    severity: 3,
    ageMs: 12 * MINUTE_MS,
    en: {
      title: "protest closes city centre roads",
      body: "A march has closed the main avenues of Nairobi’s business district.\n\nStay away from the area until the evening, and allow an extra hour to reach the airport.",
    },
    fr: {
      title: "une manifestation bloque le centre-ville",
      body: "Un cortège bloque les grandes avenues du quartier des affaires de Nairobi.\n\nÉvitez le secteur jusqu’à ce soir et prévoyez une heure de plus pour rejoindre l’aéroport.",
    },
  },
  {
    country: "KE",
    category: "health",
    severity: 2,
    ageMs: 3 * HOUR_MS,
    en: {
      title: "boil tap water in coastal towns",
      body: "Heavy rain has affected the water supply from Mombasa to Malindi. Drink bottled or boiled water, and avoid ice.",
    },
    fr: {
      title: "faites bouillir l’eau sur la côte",
      body: "De fortes pluies ont touché le réseau d’eau entre Mombasa et Malindi. Buvez de l’eau en bouteille ou bouillie et évitez les glaçons.",
    },
  },
  {
    country: "KE",
    category: "security",
    severity: 1,
    ageMs: 26 * HOUR_MS,
    en: {
      title: "longer airport checks",
      body: "Every vehicle is searched at the entrance to Nairobi’s airport. Arrive three hours before your flight.",
    },
    fr: {
      title: "contrôles renforcés à l’aéroport",
      body: "Chaque véhicule est fouillé à l’entrée de l’aéroport de Nairobi. Présentez-vous trois heures avant votre vol.",
    },
  },
  {
    country: "KE",
    category: "security",
    severity: 2,
    ageMs: 6 * DAY_MS,
    lifetimeMs: 2 * DAY_MS,
    en: {
      title: "taxi strike",
      body: "Few taxis are running. Book a car through the office.",
    },
    fr: {
      title: "grève des taxis",
      body: "Peu de taxis circulent. Réservez une voiture auprès du bureau.",
    },
  },
  {
    country: "UG",
    category: "security",
    severity: 4,
    ageMs: 50 * MINUTE_MS,
    en: {
      title: "flash floods in Kampala",
      body: "Water is rising quickly in low-lying districts. Move to higher ground now, and do not drive on flooded roads.",
    },
    fr: {
      title: "crues soudaines à Kampala",
      body: "L’eau monte rapidement dans les quartiers bas. Gagnez un point haut sans attendre et ne vous engagez pas sur une route inondée.",
    },
  },
  {
    country: "FR",
    category: "security",
    severity: 2,
    ageMs: 5 * HOUR_MS,
    en: {
      title: "rail strike",
      body: "One train in three is running, airport lines included. Check yours the evening before.",
    },
    fr: {
      title: "grève des trains",
      body: "Un train sur trois circule, y compris vers les aéroports. Vérifiez le vôtre la veille au soir.",
    },
  },
];

function markAsSample({ title, body }, locale) {
  const { prefix, note } = SAMPLE_LABELS[locale];
  return { locale, title: `${prefix} ${title}`, body: `${body}\n\n${note}` };
}

export async function loadSampleAlerts({ context: { db, clock }, members }) {
  for (const { en, fr, ageMs, lifetimeMs, ...fields } of ALERTS) {
    const publicationTime = clock.now() - ageMs;
    const { id } = await members.admin.request("POST", "/alerts", {
      ...fields,
      ...markAsSample(en, "en"),
      translation: markAsSample(fr, "fr"),
      expiresAt: lifetimeMs && new Date(publicationTime + lifetimeMs),
    });
    // The API cannot publish in the past.
    await db.query("UPDATE alerts SET published_at = $2 WHERE id = $1", [
      id,
      new Date(publicationTime),
    ]);
  }
}
