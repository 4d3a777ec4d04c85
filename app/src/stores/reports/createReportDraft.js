import { fromByteArray, toByteArray } from "base64-js";

/** The draft's parts are stored apart, so that a keystroke does not write the photo again. */
export const DRAFT_KEYS = {
  /** `{category, severity, description}` */
  fields: "reportDraft.fields",
  /** `{lat, lng}` */
  pin: "reportDraft.pin",
  /** A JPEG in base64. */
  photo: "reportDraft.photo",
  /** True while the system's picker is open. */
  isPickingPhoto: "reportDraft.isPickingPhoto",
  /** The `{id, createdAt}` of the rejected report that the draft corrects. */
  original: "reportDraft.original",
};

/** The report that the traveller is writing, kept in their storage until it is queued. */
export function createReportDraft({
  platform,
  clock,
  database,
  storage,
  outbox,
}) {
  const clear = () =>
    Promise.all(Object.values(DRAFT_KEYS).map((key) => storage.remove(key)));

  /** @param {Uint8Array|null} bytes */
  const setPhoto = (bytes) =>
    storage.set(DRAFT_KEYS.photo, bytes ? fromByteArray(bytes) : undefined);

  /**
   * Moves the draft to the outbox: the text, then the photo as an item of its own.
   * @param values parsed by reportFormSchema
   */
  async function submit({ position, ...fields }) {
    const photo = storage.get(DRAFT_KEYS.photo);
    const original = storage.get(DRAFT_KEYS.original);
    const id = platform.createId();
    const payload = {
      id,
      ...fields,
      ...position,
      expectsPhoto: Boolean(photo),
      createdAt: original?.createdAt ?? clock.now().toISOString(),
    };

    await database.transaction(async (tx) => {
      // A draft that outlived a crash here would be sent a second time.
      await storage.deleteRows(tx, Object.values(DRAFT_KEYS));
      if (original) await outbox.discard([original.id], tx);
      await outbox.enqueue({ kind: "report", targetId: id, payload }, tx);
      if (!photo) return;
      const attachment = toByteArray(photo);
      await outbox.enqueue(
        { kind: "photo", targetId: id, parentId: id, attachment },
        tx,
      );
    });
    await clear();
  }

  /** Replaces the draft with a rejected report, which stays in the outbox until `submit`. */
  async function loadRejectedReport(reportId) {
    const [{ payload }, photoItem] = outbox.store
      .getState()
      .items.filter((item) => item.targetId === reportId);
    const { id, category, severity, description, lat, lng, createdAt } =
      payload;
    const photoBytes = photoItem && (await outbox.readAttachment(photoItem.id));
    await Promise.all([
      setPhoto(photoBytes),
      storage.set(DRAFT_KEYS.fields, { category, severity, description }),
      storage.set(DRAFT_KEYS.pin, { lat, lng }),
      storage.set(DRAFT_KEYS.original, { id, createdAt }),
    ]);
  }

  const hasContent = () =>
    [
      ...Object.values(storage.get(DRAFT_KEYS.fields) ?? {}),
      storage.get(DRAFT_KEYS.pin),
      storage.get(DRAFT_KEYS.photo),
    ].some(Boolean);

  return { clear, setPhoto, submit, loadRejectedReport, hasContent };
}
