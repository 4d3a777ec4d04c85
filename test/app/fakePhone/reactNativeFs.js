import { phoneState } from "./phoneState";

export const DocumentDirectoryPath = "/Documents";

export async function mkdir(directoryPath, options) {
  if (options.NSURLIsExcludedFromBackupKey) {
    phoneState.pathsExcludedFromBackup.add(directoryPath);
  }
}
