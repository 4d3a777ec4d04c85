import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Avatar } from "~/components/Avatar";
import { Badge } from "~/components/Badge";
import { Button } from "~/components/Button";
import { IconButton } from "~/components/IconButton";
import { ListRow } from "~/components/ListRow";
import { Row } from "~/components/Row";
import { Text } from "~/components/Text";
import {
  CallPersonButton,
  PhoneCaption,
} from "~/containers/RollCall/PersonPhone";
import { APPEARANCE_BY_STATUS } from "~/containers/RollCall/statusAppearance";
import { useIsWide } from "~/hooks/useIsWide";
import { useNow } from "~/hooks/useNow";
import { useFormat } from "~/i18n/useFormat";
import { defineStyles } from "~/theme/defineStyles";

function AnswerOrigin({ person: { source, markedByName, answeredAt } }) {
  const { t } = useTranslation();
  const age = useFormat().formatAge(answeredAt, useNow());
  const origin = markedByName
    ? t("rollCalls.board.markedBy", { name: markedByName })
    : t(`rollCalls.board.sources.${source}`);
  return <Text variant="caption">{`${origin} · ${age}`}</Text>;
}

function MarkButton({ name, onPress }) {
  const { t } = useTranslation();
  const label = t("rollCalls.mark.title", { name });
  const props = { icon: "account-edit-outline", onPress };
  return useIsWide() ? (
    <Button
      variant="text"
      label={t("rollCalls.board.record")}
      aria-label={label}
      {...props}
    />
  ) : (
    <IconButton color="link" label={label} {...props} />
  );
}

/** @param {() => void} [props.onMark] absent once the roll call is closed */
export function BoardRow({ person, onMark, onShowPosition }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { displayName: name, status, note, hasCase, hasMailFailure } = person;
  const appearance = APPEARANCE_BY_STATUS[status];
  const needsHelp = status === "need_help";

  return (
    <ListRow
      testID="board-row"
      title={name}
      style={needsHelp && styles.helpRow}
      leading={<Avatar name={name} tone={appearance.tone} />}
      trailing={
        <View style={styles.actions}>
          <CallPersonButton person={person} />
          {onMark && <MarkButton name={name} onPress={onMark} />}
        </View>
      }
    >
      <PhoneCaption person={person} />
      <Row style={styles.status}>
        <Badge {...appearance} label={t(`rollCalls.statuses.${status}`)} />
        {status !== "waiting" && <AnswerOrigin person={person} />}
      </Row>
      {note !== null && <Text>{note}</Text>}
      {needsHelp && (
        <Text variant="label">
          {t(hasCase ? "rollCalls.board.caseOpened" : "rollCalls.board.noCase")}
        </Text>
      )}
      {status === "waiting" && hasMailFailure && (
        <Text variant="label" color="error">
          {t("rollCalls.board.mailFailed")}
        </Text>
      )}
      {person.lat !== null && (
        <Button
          variant="text"
          icon="map-marker"
          label={t("rollCalls.board.position")}
          style={styles.position}
          onPress={onShowPosition}
        />
      )}
    </ListRow>
  );
}

const useStyles = defineStyles(({ tones }) => ({
  helpRow: {
    backgroundColor: tones.error.background,
    boxShadow: `inset 3px 0 0 ${tones.error.text}`,
  },
  actions: { flexDirection: "row", marginLeft: -8, marginRight: -4 },
  status: { rowGap: 2, marginVertical: 4 },
  position: { alignSelf: "flex-start", paddingHorizontal: 0, marginBottom: -8 },
}));
