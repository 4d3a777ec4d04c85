import { Button } from "~/components/Button";
import { Notice } from "~/components/Notice";
import { Screen } from "~/layout/Screen";

export function MemberFormScreen({ title, submitLabel, form, children }) {
  return (
    <Screen
      title={title}
      footer={
        <>
          {form.submitError && (
            <Notice tone="error" message={form.submitError} />
          )}
          <Button
            label={submitLabel}
            isBusy={form.isBusy}
            onPress={form.submit}
          />
        </>
      }
    >
      {children}
    </Screen>
  );
}
