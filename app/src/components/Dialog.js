import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { defineStyles } from "~/theme/defineStyles";
import { RADIUS } from "~/theme/metrics";
import { Button } from "./Button";
import { Modal } from "./Modal";
import { Row } from "./Row";
import { Text } from "./Text";

/**
 * A modal dialog, shown while it is mounted. It always has a dismiss button.
 * @param {import("react").ReactNode} [props.actions] buttons after the dismiss button
 * @param {boolean} [props.isList] full height, for children that scroll by themselves
 */
export function Dialog({
  title,
  actions,
  dismissLabel,
  isList,
  onDismiss,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const margins = {
    marginTop: insets.top + 16,
    marginBottom: insets.bottom + 16,
  };

  return (
    <Modal transparent label={title} onDismiss={onDismiss}>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <View style={[styles.dialog, isList && styles.listDialog, margins]}>
          <Text
            variant="heading"
            role="heading"
            aria-level={2}
            style={styles.title}
          >
            {title}
          </Text>
          {isList ? (
            <View style={styles.list}>{children}</View>
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              style={styles.scroll}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
          <Row style={styles.actions}>
            <Button
              variant="text"
              label={dismissLabel ?? t("common.cancel")}
              onPress={onDismiss}
            />
            {actions}
          </Row>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  backdrop: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 16,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    flexShrink: 1,
    width: "100%",
    maxWidth: 460,
    borderRadius: RADIUS.action,
    backgroundColor: colors.card,
    overflow: "hidden",
  },
  listDialog: { flex: 1, maxHeight: 680 },
  title: { padding: 20, paddingBottom: 8 },
  list: { flex: 1 },
  scroll: { flexGrow: 0 },
  content: { gap: 12, paddingHorizontal: 20, paddingVertical: 4 },
  actions: { justifyContent: "flex-end", padding: 16 },
}));
