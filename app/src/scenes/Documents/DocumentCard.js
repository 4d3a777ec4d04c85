import { getCountryName } from "@portolan/rules/countries/names.js";
import { maskNumber } from "@portolan/rules/documents.js";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "~/components/Card";
import { ListRow } from "~/components/ListRow";
import { useIsLargeText } from "~/components/useIsLargeText";
import { ICON_BY_DOCUMENT_TYPE } from "./documentIcons";
import { DocumentImage } from "./DocumentImage";
import { ExpiryStatus } from "./ExpiryStatus";

export function DocumentCard({ document, onPress }) {
  const { t, i18n } = useTranslation();
  const { type, number, issuingCountry, imageUris } = document;
  const details = [
    issuingCountry && getCountryName(issuingCountry, i18n.language),
    number && maskNumber(number),
  ];
  const isLargeText = useIsLargeText();
  const thumbnail = (
    <DocumentImage
      name={imageUris[0]}
      icon={ICON_BY_DOCUMENT_TYPE[type]}
      style={isLargeText ? styles.stackedThumbnail : styles.thumbnail}
    />
  );

  return (
    <Card>
      <ListRow
        title={t(`documents.types.${type}`)}
        subtitle={details.filter(Boolean).join(" · ")}
        leading={!isLargeText && thumbnail}
        style={styles.row}
        onPress={onPress}
      >
        <ExpiryStatus document={document} />
        {isLargeText && thumbnail}
      </ListRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { gap: 10, paddingVertical: 14, paddingRight: 6 },
  stackedThumbnail: { width: 120, marginTop: 8 },
  thumbnail: { width: "25%", maxWidth: 120 },
});
