import { DocumentDirectoryPath, mkdir } from "@dr.pogodin/react-native-fs";
import { defaultDatabaseDirectory } from "expo-sqlite";
import { Platform } from "react-native";
import { FILES_DIRECTORY_NAME } from "./files";

/**
 * Marks the databases and stored files as excluded from iOS backups, which no Expo
 * module can do. Call it at each launch: a file operation can reset the attribute.
 * On Android the manifest excludes them.
 */
export async function excludeDataFromBackups() {
  if (Platform.OS !== "ios") return;
  const directoryPaths = [
    defaultDatabaseDirectory,
    `${DocumentDirectoryPath}/${FILES_DIRECTORY_NAME}`,
  ];
  for (const directoryPath of directoryPaths) {
    await mkdir(directoryPath, { NSURLIsExcludedFromBackupKey: true });
  }
}
