const TYPE_NAMES = {
  embassy: { en: "Embassy", fr: "Ambassade" },
  consulate: { en: "Consulate", fr: "Consulat" },
  hospital: { en: "Hospital", fr: "Hôpital" },
  airport: { en: "Airport", fr: "Aéroport" },
  police: { en: "Police station", fr: "Poste de police" },
};

export const getTypeName = ({ type, isConsulate }, locale) =>
  TYPE_NAMES[isConsulate ? "consulate" : type][locale];
