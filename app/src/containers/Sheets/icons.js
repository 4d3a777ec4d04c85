export const ICON_BY_SHEET_KIND = {
  medical: "medical-bag",
  health: "heart-pulse",
  security: "shield-outline",
};

export const ICON_BY_SHEET_PHASE = {
  before: "bag-suitcase-outline",
  during: "map-marker-outline",
};
