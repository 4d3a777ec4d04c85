export const ICON_BY_DOCUMENT_TYPE = {
  passport: "passport",
  visa: "stamper",
  id: "card-account-details",
  vaccination: "needle",
  insurance: "shield-plus",
  other: "file-document",
};
