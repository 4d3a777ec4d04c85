import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createLogger } from "../../server/src/createLogger.js";
import { createDatabase } from "../../server/src/db/createDatabase.js";
import { importPlaces } from "../../server/src/places/import/importPlaces.js";
import { createTestClock } from "./createTestClock.js";
import { createTestDatabase } from "./testDatabases.js";

/** The place importer on a throw-away database, with a temporary directory for files. */
export async function createPlaceImporter() {
  const { url: databaseUrl, drop } = await createTestDatabase();
  const db = createDatabase({ databaseUrl, log: createLogger("error") });
  const directory = await mkdtemp(path.join(tmpdir(), "portolan-places-"));

  async function writeFixture(fileName, content) {
    const filePath = path.join(directory, fileName);
    await writeFile(filePath, content);
    return filePath;
  }

  const importFile = (filePath, options) =>
    importPlaces({ db, clock: createTestClock() }, filePath, {
      reportProgress() {},
      ...options,
    });

  return {
    db,
    databaseUrl,
    writeFixture,
    importFile,
    importContent: async (fileName, content, options) =>
      importFile(await writeFixture(fileName, content), options),
    listPlaces: () => db.queryRows("SELECT * FROM places ORDER BY name"),
    clearPlaces: () => db.query("DELETE FROM places"),
    async close() {
      await db.close();
      await drop();
      await rm(directory, { recursive: true });
    },
  };
}
