import { useTranslation } from "react-i18next";
import { MAX_BAR_FONT_SCALE } from "~/theme/metrics";
import { Button } from "./Button";
import { Notice } from "./Notice";

/**
 * The main button of a useValidatedForm, under its error. Other props go to Button.
 * @param {string} [props.error] by default, why the submission failed
 * @param {boolean} [props.hasErrorSummary] also reports field errors, which may be scrolled out of view
 */
export function SubmitButton({
  form,
  error = form.submitError,
  hasErrorSummary,
  ...props
}) {
  const { t } = useTranslation();
  const isIncomplete =
    hasErrorSummary && Object.keys(form.formState.errors).length > 0;
  const message = error || (isIncomplete && t("common.formIncomplete"));
  return (
    <>
      {message && (
        <Notice
          tone="error"
          message={message}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        />
      )}
      <Button isBusy={form.isBusy} onPress={form.submit} {...props} />
    </>
  );
}
