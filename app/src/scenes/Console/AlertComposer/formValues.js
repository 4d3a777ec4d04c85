import { getOtherLocale } from "@portolan/rules/alerts.js";

/** The form keeps a translation's text while its switch is off. */
export const toFormValues = (draft, defaultLocale) => ({
  country: draft.country ?? null,
  category: draft.category ?? "security",
  severity: draft.severity ?? 2,
  locale:
    draft.locale ??
    (draft.translation
      ? getOtherLocale(draft.translation.locale)
      : defaultLocale),
  title: draft.title ?? "",
  body: draft.body ?? "",
  hasTranslation: Boolean(draft.translation),
  translation: {
    title: draft.translation?.title ?? "",
    body: draft.translation?.body ?? "",
  },
  expiresAt: draft.expiresAt ?? null,
});

export const toAlertInput = ({ hasTranslation, translation, ...values }) => ({
  ...values,
  translation: hasTranslation
    ? { ...translation, locale: getOtherLocale(values.locale) }
    : null,
});
