import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Field } from "./Field";
import { IconButton } from "./IconButton";
import { TextInput } from "./TextInput";

const VERBATIM = { autoCapitalize: "none", autoCorrect: false };

const PROPS_BY_TYPE = {
  email: { ...VERBATIM, inputMode: "email", autoComplete: "email" },
  phone: { ...VERBATIM, inputMode: "tel", autoComplete: "tel" },
  password: { ...VERBATIM, autoComplete: "current-password" },
};

/**
 * A labelled TextInput bound to a react-hook-form field.
 * @param {keyof PROPS_BY_TYPE} [props.type] sets the keyboard and autofill
 */
export function TextField({
  control,
  name,
  label,
  hint,
  type,
  style,
  ...props
}) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [isRevealed, setIsRevealed] = useState(false);
  const isPassword = type === "password";

  return (
    <Field
      label={label}
      hint={hint}
      error={fieldState.error?.message}
      style={style}
    >
      <TextInput
        ref={field.ref}
        label={label}
        value={field.value ?? ""}
        isInvalid={fieldState.invalid}
        // iOS scrolls the form to a multiline field only if the field does not scroll itself.
        scrollEnabled={false}
        secureTextEntry={isPassword && !isRevealed}
        trailing={
          isPassword && (
            <IconButton
              icon={isRevealed ? "eye-off-outline" : "eye-outline"}
              label={t(
                isRevealed ? "common.hidePassword" : "common.showPassword",
              )}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          )
        }
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        {...PROPS_BY_TYPE[type]}
        {...props}
      />
    </Field>
  );
}
