import { fromByteArray } from "base64-js";

/** Turns JPEG bytes into a source for an Image, without writing a file. */
export const toDataUri = (bytes) =>
  `data:image/jpeg;base64,${fromByteArray(bytes)}`;
