import { useEffect } from "react";
import { useServices } from "./useServices";
import { useValidatedForm } from "./useValidatedForm";

/**
 * A useValidatedForm whose text field `draftField` is stored under `draftKey` as it is
 * typed, so that closing its dialog loses nothing. Other options go to useValidatedForm.
 * @returns the form, with `clearDraft` to call once the text is saved
 */
export function useDraftForm({
  draftKey,
  draftField,
  defaultValues,
  ...options
}) {
  const { storage } = useServices();
  const form = useValidatedForm({
    ...options,
    defaultValues: {
      ...defaultValues,
      [draftField]: storage.get(draftKey) ?? "",
    },
  });

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        name: draftField,
        formState: { values: true },
        callback({ type, values }) {
          if (type === "change") storage.set(draftKey, values[draftField]);
        },
      }),
    [subscribe, storage, draftKey, draftField],
  );

  return { ...form, clearDraft: () => storage.remove(draftKey) };
}
