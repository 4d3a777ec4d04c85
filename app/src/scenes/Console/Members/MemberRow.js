import { FEATURES } from "@portolan/rules/accounts.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Avatar } from "~/components/Avatar";
import { CheckboxIcon } from "~/components/CheckboxIcon";
import { ListRow } from "~/components/ListRow";
import { Text } from "~/components/Text";
import { MemberStatusBadge } from "./MemberStatusBadge";

/** @param {boolean} [props.isChecked] when defined, the row is a checkbox */
export function MemberRow({ member, isChecked, ...props }) {
  const { t } = useTranslation();
  const { displayName, email, role, status, features, active } = member;
  const isCheckbox = isChecked !== undefined;
  const missingFeatures = FEATURES.filter((feature) => !features[feature]).map(
    (feature) => t(`members.fields.${feature}`),
  );

  return (
    <ListRow
      role={isCheckbox ? "checkbox" : "button"}
      aria-checked={isChecked}
      title={displayName}
      subtitle={`${t(`members.roles.${role}`)} · ${email}`}
      maxLines={1}
      leading={
        isCheckbox ? (
          <View style={styles.checkbox}>
            <CheckboxIcon isChecked={isChecked} />
          </View>
        ) : (
          <Avatar name={displayName} tone={active ? "primary" : "stale"} />
        )
      }
      trailing={null}
      badges={status !== "active" && <MemberStatusBadge status={status} />}
      {...props}
    >
      {role === "traveller" && missingFeatures.length > 0 && (
        <Text variant="caption">
          {t("members.list.missingFeatures", {
            features: missingFeatures.join(", "),
          })}
        </Text>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({ checkbox: { padding: 8 } });
