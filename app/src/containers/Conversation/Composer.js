import { draftSchema } from "@portolan/rules/schemas/assistance.js";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Field } from "~/components/Field";
import { IconButton } from "~/components/IconButton";
import { TextInput } from "~/components/TextInput";
import { useServices } from "~/hooks/useServices";
import { useStoredValue } from "~/hooks/useStoredValue";
import { useValidatedForm } from "~/hooks/useValidatedForm";
import { RADIUS } from "~/theme/metrics";

/**
 * A message box with Send. Its text is stored under `draftKey` until it is sent.
 * @param {(text: string) => Promise<boolean|void>} props.onSend the text is kept
 *   when it rejects or resolves to false
 * @param {import("react").ReactNode} [props.leading] a control before the box
 * @param {object} [props.sendButton] IconButton props
 */
export function Composer({
  draftKey,
  label,
  hint,
  leading,
  sendButton,
  boxStyle,
  onSend,
}) {
  const { t } = useTranslation();
  const { storage } = useServices();
  const [draft, setDraft] = useStoredValue(draftKey, "");

  const form = useValidatedForm({
    schema: draftSchema,
    subject: "assistance",
    values: { text: draft },
    async onSubmit({ text }) {
      if ((await onSend(text)) === false) return;
      // What was typed during the request is the start of the next message.
      setDraft(storage.get(draftKey)?.replace(text, "").trimStart());
    },
  });
  const { field, fieldState } = useController({
    control: form.control,
    name: "text",
  });

  // Only a browser reports `shiftKey`. On a phone, Enter starts a new line.
  function handleKeyPress(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (key !== "Enter" || shiftKey !== false || isComposing) return;
    event.preventDefault();
    form.submit();
  }

  return (
    <Field hint={hint} error={fieldState.error?.message ?? form.submitError}>
      <View style={styles.row}>
        {leading}
        <TextInput
          ref={field.ref}
          multiline
          label={label}
          placeholder={label}
          value={draft}
          isInvalid={fieldState.invalid}
          style={[styles.box, boxStyle]}
          inputStyle={styles.input}
          onChangeText={setDraft}
          onKeyPress={handleKeyPress}
        />
        <IconButton
          icon="send"
          tone="primary"
          label={t("assistance.conversation.send")}
          disabled={form.isBusy}
          onPress={form.submit}
          {...sendButton}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-end", gap: 8 },
  box: { flex: 1, borderRadius: RADIUS.pill },
  input: {
    minHeight: 46,
    maxHeight: 132,
    paddingHorizontal: 16,
  },
});
