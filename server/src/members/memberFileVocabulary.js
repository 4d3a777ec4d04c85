/** The headings and values that a members file may use, in English and French. */

export const HEADINGS_BY_COLUMN = {
  email: [
    "email",
    "email address",
    "work email",
    "mail",
    "courriel",
    "adresse e-mail",
    "adresse mail",
    "adresse courriel",
    "adresse électronique",
    "e-mail professionnel",
  ],
  displayName: [
    "full name",
    "display name",
    "nom complet",
    "prénom et nom",
    "nom et prénom",
    "name",
    "nom",
  ],
  firstName: ["first name", "given name", "prénom"],
  lastName: ["last name", "surname", "family name", "nom de famille"],
  role: ["role"],
  locale: ["language", "locale", "langue"],
  phone: [
    "mobile",
    "mobile phone",
    "portable",
    "téléphone portable",
    "phone",
    "phone number",
    "téléphone",
    "numéro de téléphone",
    "tél",
  ],
  assistance: ["assistance", "contact assistance", "contacter l’assistance"],
  tracking: ["tracking", "live tracking", "suivi", "suivi en direct"],
  secureTrip: [
    "secure my trip",
    "secure trip",
    "sécuriser mon trajet",
    "sécuriser mon voyage",
    "trajet sécurisé",
    "voyage sécurisé",
  ],
};

const BOOLEAN_SPELLINGS = [
  [true, ["yes", "y", "true", "on", "1", "x", "oui", "o", "vrai"]],
  [false, ["no", "n", "false", "off", "0", "non", "faux"]],
];

export const SPELLINGS_BY_COLUMN = {
  role: [
    ["traveller", ["traveller", "traveler", "voyageur", "voyageuse"]],
    [
      "watcher",
      [
        "watcher",
        "security officer",
        "veilleur",
        "veilleuse",
        "observateur",
        "observatrice",
        "responsable sécurité",
      ],
    ],
    [
      "operator",
      [
        "operator",
        "assistance operator",
        "opérateur",
        "opératrice",
        "opérateur d’assistance",
      ],
    ],
    ["admin", ["admin", "administrator", "administrateur", "administratrice"]],
  ],
  locale: [
    ["en", ["en", "en-GB", "en-US", "en-CA", "English", "anglais"]],
    ["fr", ["fr", "fr-FR", "fr-BE", "fr-CA", "fr-CH", "French", "français"]],
  ],
  assistance: BOOLEAN_SPELLINGS,
  tracking: BOOLEAN_SPELLINGS,
  secureTrip: BOOLEAN_SPELLINGS,
};
