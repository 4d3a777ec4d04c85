import { useEffect, useState } from "react";
import { useDocuments } from "~/hooks/useDocuments";
import { useServices } from "~/hooks/useServices";
import { getPendingImage } from "~/images/pickImage";
import { DocumentsPlaceholder } from "../DocumentsPlaceholder";
import { DocumentForm } from "./DocumentForm";

const EMPTY_VALUES = {
  type: "passport",
  number: "",
  issuingCountry: null,
  issueDate: null,
  expiryDate: null,
  images: [],
};

const toFormValues = ({ id, updatedAt, imageUris, ...fields }) => ({
  ...fields,
  images: imageUris.map((name) => ({ name })),
});

/** Returns the draft and the picked image that are left when Android kills the app under the picker. */
function useRecoveredDraft() {
  const { documents } = useServices();
  const [draft, setDraft] = useState(null);

  useEffect(() => {
    async function recoverDraft() {
      const storedDraft = await documents.readDraft();
      await documents.removeDraft();
      if (storedDraft)
        setDraft({ ...storedDraft, pickedUri: await getPendingImage() });
    }
    if (documents.hasDraft()) recoverDraft().catch(console.warn);
  }, [documents]);

  return draft;
}

/** Adds a document, or edits the one in `route.params.id`. */
export function DocumentEditor({ route }) {
  const id = route.params?.id;
  const { status, documents } = useDocuments();
  const [newId] = useState(useServices().platform.createId);
  const draft = useRecoveredDraft();
  const document = documents.find((candidate) => candidate.id === id);

  if (status !== "ready" || (id && !document)) return <DocumentsPlaceholder />;
  if (draft) return <DocumentForm key="recovered" isRecovered {...draft} />;
  if (document)
    return <DocumentForm id={id} initialValues={toFormValues(document)} />;
  return <DocumentForm isNew id={newId} initialValues={EMPTY_VALUES} />;
}
