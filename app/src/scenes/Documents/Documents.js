import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { EmptyState } from "~/components/EmptyState";
import {
  FloatingButton,
  FLOATING_BUTTON_INSET,
} from "~/components/FloatingButton";
import { Icon } from "~/components/Icon";
import { Text } from "~/components/Text";
import { useDocuments } from "~/hooks/useDocuments";
import { useServices } from "~/hooks/useServices";
import { ScrollColumn } from "~/layout/Column";
import { Screen } from "~/layout/Screen";
import { DocumentCard } from "./DocumentCard";
import { DocumentsPlaceholder } from "./DocumentsPlaceholder";
import { UnreadableNotice } from "./UnreadableNotice";

export function Documents() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasDraft } = useServices().documents;
  const { status, documents, unreadableIds } = useDocuments();

  useEffect(() => {
    if (hasDraft()) navigation.navigate("DocumentEditor");
  }, [hasDraft, navigation]);

  if (status !== "ready") return <DocumentsPlaceholder />;

  const addAction = {
    label: t("documents.add"),
    icon: "plus",
    onPress: () => navigation.navigate("DocumentEditor"),
  };
  const isEmpty = documents.length === 0;

  return (
    <Screen title={t("documents.title")} layout="column">
      <ScrollColumn contentContainerStyle={styles.content}>
        {unreadableIds.length > 0 && <UnreadableNotice ids={unreadableIds} />}
        {isEmpty ? (
          <EmptyState
            icon="card-account-details-outline"
            title={t("documents.emptyTitle")}
            message={t("documents.deviceOnly")}
            action={addAction}
          />
        ) : (
          <View style={styles.privacy}>
            <Icon name="cellphone-lock" size={20} color="muted" />
            <Text variant="caption" style={styles.privacyText}>
              {t("documents.encrypted")}
            </Text>
          </View>
        )}
        {documents.map((document) => (
          <DocumentCard
            key={document.id}
            document={document}
            onPress={() =>
              navigation.navigate("DocumentDetail", { id: document.id })
            }
          />
        ))}
      </ScrollColumn>
      {!isEmpty && <FloatingButton {...addAction} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: FLOATING_BUTTON_INSET },
  privacy: { flexDirection: "row", alignItems: "center", gap: 8 },
  privacyText: { flex: 1 },
});
