import { toNestErrors } from "@hookform/resolvers";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import * as z from "zod";
import { useFormat } from "~/i18n/useFormat";
import { useAction } from "./useAction";

// The browser's content security policy forbids the code generation that zod
// tries once a schema has parsed a few values.
z.config({ jitless: true });

function getValidationCode({ code, params, origin, minimum, format, input }) {
  if (params?.code) return params.code;
  if (input == null || input.length === 0) return "required";
  if (format === "date") return "invalid_date";
  if (code !== "too_small" && code !== "too_big") return "invalid";
  if (origin !== "string") return "out_of_range";
  if (code === "too_big") return "too_long";
  return minimum === 1 ? "required" : "too_short";
}

/**
 * react-hook-form, validated by the schema that the server uses, with translated errors.
 * Other options go to useForm.
 * @param {import("zod").ZodType} options.schema
 * @param {string} [options.subject] where to look up `<subject>.validation.<code>` first
 * @param {(values: object) => Promise<void>} options.onSubmit receives parsed values
 * @returns the form, with `submit`, `isBusy` and `submitError` (the text of what onSubmit threw)
 */
export function useValidatedForm({
  schema,
  subject = "common",
  onSubmit,
  ...options
}) {
  const { t } = useTranslation();
  const { formatError } = useFormat();

  function resolveValues(values, context, resolverOptions) {
    const result = schema.safeParse(values, { reportInput: true });
    if (result.success) return { values: result.data, errors: {} };

    const errors = {};
    for (const issue of result.error.issues) {
      const code = getValidationCode(issue);
      const keys = [
        `${subject}.validation.${code}`,
        `common.validation.${code}`,
      ];
      const { minimum, maximum } = issue;
      errors[issue.path.join(".")] ??= {
        type: code,
        message: t(keys, { minimum, maximum, ...issue.params }),
      };
    }
    return { values: {}, errors: toNestErrors(errors, resolverOptions) };
  }

  const form = useForm({ resolver: resolveValues, ...options });
  const { run, isBusy } = useAction(
    () => form.handleSubmit(onSubmit)(),
    (error) => form.setError("root", { message: formatError(error) }),
  );
  return {
    ...form,
    submit: run,
    isBusy,
    submitError: form.formState.errors.root?.message,
  };
}
