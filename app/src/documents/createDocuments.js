import { sortByExpiry } from "@portolan/rules/documents.js";
import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";
import { createDocumentRepository } from "./createDocumentRepository";

const DRAFT_KEY = "documentDraft";

/** The signed-in traveller's documents, which never leave the device. */
export function createDocuments({
  platform,
  database,
  storage,
  clock,
  events,
}) {
  /** `status` is "unsupported" (no keychain), "loading", "ready" or "failed". */
  const store = createStore(() => ({
    status: platform.documentKeychain ? "loading" : "unsupported",
    documents: [],
    unreadableIds: [],
  }));
  const runQueued = pLimit(1);
  let repository = null;

  /** Runs `change`, then removes the files that it left unreferenced and reloads the list. */
  function applyChange(change) {
    const ownRepository = repository;
    return runQueued(async () => {
      try {
        await change(ownRepository);
      } finally {
        await ownRepository.removeUnreferencedFiles();
      }
      const { documents, unreadableIds } = await ownRepository.list();
      if (repository !== ownRepository) return;
      store.setState({
        status: "ready",
        documents: sortByExpiry(documents),
        unreadableIds,
      });
    });
  }

  const load = () =>
    applyChange(() => {}).catch(() => store.setState({ status: "failed" }));

  events.on("signedIn", (user) => {
    if (user.role !== "traveller" || !platform.documentKeychain) return;
    repository = createDocumentRepository({ platform, database }, user.id);
    load();
  });

  events.on("signedOut", () => {
    repository = null;
    store.setState(store.getInitialState());
  });

  return {
    store,
    load,
    createImageName: () => repository.createImageName(),
    readImage: (name) => repository.readImage(name),

    /** @param {object} values parsed by documentSchema */
    save: (id, values) =>
      applyChange((own) => own.save(id, values, clock.now())),
    remove: (ids) => applyChange((own) => Promise.all(ids.map(own.remove))),
    removeAll: () => applyChange((own) => own.removeAll()),

    /** Keeps the editor's values, encrypted, while the system's picker may get the app killed. */
    saveDraft: async (draft) =>
      storage.set(DRAFT_KEY, await repository.userCipher.encryptJson(draft)),
    hasDraft: () => storage.get(DRAFT_KEY) !== undefined,
    readDraft: () => repository.userCipher.decryptJson(storage.get(DRAFT_KEY)),
    removeDraft: () => storage.remove(DRAFT_KEY),
  };
}
