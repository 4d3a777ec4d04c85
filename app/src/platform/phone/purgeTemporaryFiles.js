import { Directory, Paths } from "expo-file-system";
import { EXPORT_DIRECTORY_NAME } from "./fileExchange";

// The libraries' own directories keep a file only when the app is killed before it has read it.
const DIRECTORY_NAMES = [
  EXPORT_DIRECTORY_NAME,
  "Camera",
  "DocumentPicker",
  "ImageManipulator",
  "ImagePicker",
];

/** Deletes the exported, picked and captured files written before `cutoffTime`, in epoch milliseconds. */
export async function purgeTemporaryFiles(cutoffTime) {
  const files = DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name))
    .filter((directory) => directory.exists)
    .flatMap((directory) => directory.list());
  for (const file of files) {
    if (file.lastModified < cutoffTime) file.delete();
  }
}
