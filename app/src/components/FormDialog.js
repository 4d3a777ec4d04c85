import { Button } from "./Button";
import { Dialog } from "./Dialog";
import { Notice } from "./Notice";

/** A Dialog around the fields of a useValidatedForm. Other props go to Dialog. */
export function FormDialog({ form, submitLabel, children, ...props }) {
  return (
    <Dialog
      actions={
        <Button
          isCompact
          label={submitLabel}
          isBusy={form.isBusy}
          onPress={form.submit}
        />
      }
      {...props}
    >
      {children}
      {form.submitError && <Notice tone="error" message={form.submitError} />}
    </Dialog>
  );
}
