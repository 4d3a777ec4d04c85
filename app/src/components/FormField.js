import { useController } from "react-hook-form";
import { Field } from "./Field";

/**
 * Binds a control to a react-hook-form field, with its label and error.
 * @param {import("react").ComponentType} props.input takes `label`, `value`,
 *   `onChange` and `isInvalid`, such as ChipGroup. Other props go to it.
 */
export function FormField({
  control,
  name,
  label,
  hint,
  input: Input,
  style,
  ...props
}) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field
      label={label}
      hint={hint}
      error={fieldState.error?.message}
      style={style}
    >
      <Input
        label={label}
        value={field.value}
        isInvalid={fieldState.invalid}
        onChange={field.onChange}
        {...props}
      />
    </Field>
  );
}
