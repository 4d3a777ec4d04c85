import { Button } from "./Button";
import { Notice } from "./Notice";

/**
 * The main button of a useValidatedForm, under its error. Other props go to Button.
 * @param {string} [props.error] by default, why the submission failed
 */
export function SubmitButton({ form, error = form.submitError, ...props }) {
  return (
    <>
      {error && <Notice tone="error" message={error} />}
      <Button isBusy={form.isBusy} onPress={form.submit} {...props} />
    </>
  );
}
