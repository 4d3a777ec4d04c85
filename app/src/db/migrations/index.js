import { CREATE_DOCUMENTS } from "./documents";
import { CREATE_OUTBOX } from "./outbox";
import { CREATE_TRACKING } from "./tracking";
import { CREATE_USER_VALUES } from "./userValues";

/** SQLite's user_version counts the applied entries: append, and never edit a released one. */
export const MIGRATIONS = [
  CREATE_USER_VALUES,
  CREATE_OUTBOX,
  CREATE_TRACKING,
  CREATE_DOCUMENTS,
];
