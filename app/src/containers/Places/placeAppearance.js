export const APPEARANCE_BY_PLACE_TYPE = {
  embassy: { icon: "flag", tone: "report" },
  hospital: { icon: "hospital-box", tone: "assistance" },
  airport: { icon: "airplane", tone: "severity1" },
  police: { icon: "police-badge", tone: "message" },
};

export const getPlaceTitle = (place) => place.translatedName ?? place.name;
