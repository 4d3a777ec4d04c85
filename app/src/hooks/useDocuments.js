import { useStore } from "zustand";
import { useServices } from "./useServices";

/** The state of the documents service. */
export const useDocuments = () => useStore(useServices().documents.store);
