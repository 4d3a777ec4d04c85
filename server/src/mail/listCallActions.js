import { formatPhone } from "@portolan/rules/accounts.js";

const LABEL_BY_LOCALE = {
  en: (number) => `Call ${number}`,
  fr: (number) => `Appeler le ${number}`,
};

/** A mail's action that dials `phone`, or none when `phone` is null. */
export function listCallActions(phone, locale) {
  if (!phone) return [];
  const label = LABEL_BY_LOCALE[locale](formatPhone(phone));
  return [{ label, url: `tel:${phone}`, tone: "danger" }];
}
