import { FEATURES } from "@portolan/rules/accounts.js";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "~/components/Card";
import { IconTile } from "~/components/IconTile";
import { ListRow } from "~/components/ListRow";
import { Text } from "~/components/Text";
import { useChangeFormat } from "~/hooks/useChangeFormat";

const TILE_BY_ACTION = {
  create: { icon: "account-plus-outline", tone: "success" },
  update: { icon: "account-edit-outline", tone: "info" },
  error: { icon: "alert-circle-outline", tone: "assistance" },
};

const getErrorKey = ({ code, column }) =>
  [
    "members.import.rowErrors",
    code,
    FEATURES.includes(column) ? "feature" : column,
  ]
    .filter(Boolean)
    .join(".");

/** One row of a members file, with what it changes or why it is skipped. */
export function ImportRow({ row }) {
  const { t } = useTranslation();
  const formatChange = useChangeFormat();
  const {
    line,
    email,
    displayName,
    action,
    role,
    changes = [],
    errors = [],
  } = row;

  const [title, ...captions] = [
    displayName,
    t("members.import.line", { line }),
    email,
  ].filter(Boolean);
  const detailLines = [
    role && t(`members.roles.${role}`),
    ...changes.map(formatChange),
    ...errors.map((error) =>
      t(getErrorKey(error), { value: error.value, line: error.line }),
    ),
  ].filter(Boolean);

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconTile {...TILE_BY_ACTION[action]} />}
        title={title}
        subtitle={captions.join(" · ")}
      >
        <Text
          variant="caption"
          color={action === "error" ? "error" : "text"}
          numberOfLines={12}
        >
          {detailLines.join("\n")}
        </Text>
      </ListRow>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginTop: 8 } });
