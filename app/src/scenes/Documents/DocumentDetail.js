import { getCountryName } from "@portolan/rules/countries/names.js";
import { useTranslation } from "react-i18next";
import { Card } from "~/components/Card";
import { IconButton } from "~/components/IconButton";
import { ListRow } from "~/components/ListRow";
import { Touchable } from "~/components/Touchable";
import { useDeviceActions } from "~/hooks/useDeviceActions";
import { useDocuments } from "~/hooks/useDocuments";
import { useFormat } from "~/i18n/useFormat";
import { Screen } from "~/layout/Screen";
import { ICON_BY_DOCUMENT_TYPE } from "./documentIcons";
import { DocumentImage } from "./DocumentImage";
import { DocumentsPlaceholder } from "./DocumentsPlaceholder";
import { ExpiryStatus } from "./ExpiryStatus";
import { useDeleteDocuments } from "./useDeleteDocuments";

export function DocumentDetail({ navigation, route }) {
  const { id } = route.params;
  const { t, i18n } = useTranslation();
  const { formatDate } = useFormat();
  const { copyText } = useDeviceActions();
  const deletion = useDeleteDocuments([id], navigation.goBack);
  const document = useDocuments().documents.find(
    (candidate) => candidate.id === id,
  );
  if (!document) return <DocumentsPlaceholder />;

  const { type, number, issuingCountry, issueDate, expiryDate, imageUris } =
    document;
  const title = t(`documents.types.${type}`);

  return (
    <Screen
      title={title}
      actions={
        <>
          <IconButton
            icon="pencil-outline"
            tone="header"
            label={t("common.edit")}
            onPress={() => navigation.navigate("DocumentEditor", { id })}
          />
          <IconButton
            icon="trash-can-outline"
            tone="header"
            label={t("documents.delete")}
            disabled={deletion.isBusy}
            onPress={deletion.run}
          />
        </>
      }
    >
      <Card>
        <ListRow icon={ICON_BY_DOCUMENT_TYPE[type]} title={title}>
          <ExpiryStatus document={document} />
        </ListRow>
        {number !== "" && (
          <ListRow
            icon="pound"
            title={number}
            subtitle={t("documents.number")}
            trailing={
              <IconButton
                icon="content-copy"
                label={t("documents.copyNumber")}
                onPress={() => copyText(number)}
              />
            }
          />
        )}
        {issuingCountry && (
          <ListRow
            icon="flag-outline"
            title={getCountryName(issuingCountry, i18n.language)}
            subtitle={t("documents.issuingCountry")}
          />
        )}
        {issueDate && (
          <ListRow
            icon="calendar-start"
            title={formatDate(issueDate)}
            subtitle={t("documents.issueDate")}
          />
        )}
        {expiryDate && (
          <ListRow
            icon="calendar-end"
            title={formatDate(expiryDate)}
            subtitle={t("documents.expiryDate")}
          />
        )}
      </Card>
      {imageUris.map((name, index) => (
        <Touchable
          key={name}
          aria-label={t("documents.viewImage", { number: index + 1 })}
          onPress={() => navigation.navigate("DocumentViewer", { name })}
        >
          <Card>
            <DocumentImage name={name} resizeMode="contain" />
          </Card>
        </Touchable>
      ))}
    </Screen>
  );
}
