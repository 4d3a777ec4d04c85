import { getCountryName } from "@portolan/rules/countries/names.js";
import { listDocumentsAtRisk } from "@portolan/rules/documents.js";
import { useTranslation } from "react-i18next";
import { Notice } from "~/components/Notice";
import { useDocuments } from "~/hooks/useDocuments";
import { useFormat } from "~/i18n/useFormat";

/** Warns of each passport or visa on this phone that expires too early for `trip`. */
export function TripDocumentWarnings({ trip }) {
  const { t, i18n } = useTranslation();
  const { formatDate } = useFormat();
  const { documents } = useDocuments();

  return listDocumentsAtRisk(documents, trip).map(
    ({ id, type, issuingCountry, expiryDate }) => (
      <Notice
        key={id}
        icon="passport-alert"
        title={t(`documents.tripWarning.${type}Title`, {
          date: formatDate(expiryDate),
          country:
            issuingCountry && getCountryName(issuingCountry, i18n.language),
        })}
        message={t(`documents.tripWarning.${type}Message`)}
      />
    ),
  );
}
