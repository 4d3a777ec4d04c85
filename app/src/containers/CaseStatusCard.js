import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "~/components/Card";
import { CaseStatusBadge } from "~/components/CaseStatusBadge";
import { ListRow } from "~/components/ListRow";
import { Row } from "~/components/Row";
import { Text } from "~/components/Text";
import { useAnnouncement } from "~/components/useAnnouncement";
import { useNow } from "~/hooks/useNow";
import { useFormat } from "~/i18n/useFormat";

export function CaseStatusCard({ assistCase }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, status, assigneeName, openedAt } = assistCase;
  const age = useFormat().formatAge(openedAt, useNow());
  const title = t(`assistance.progress.${status}`, { name: assigneeName });
  useAnnouncement(useIsFocused() && title);
  return (
    <Card aria-live="polite">
      <ListRow
        icon="face-agent"
        title={title}
        onPress={() => navigation.navigate("AssistanceConversation", { id })}
      >
        <Row style={styles.status}>
          <CaseStatusBadge status={status} />
          <Text variant="caption" aria-live="off">
            {t("assistance.opened", { age })}
          </Text>
        </Row>
      </ListRow>
    </Card>
  );
}

const styles = StyleSheet.create({ status: { marginTop: 4, rowGap: 2 } });
