// Writes a Brotli copy beside each large file of the web build, for the server to send.
import { readdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import { brotliCompress } from "node:zlib";

const WEB_DIRECTORY = path.resolve(import.meta.dirname, "../app/dist");
const COMPRESSIBLE_FILE_NAME = /\.(js|css|ttf|wasm)$/;

async function compressFile(fileName) {
  const filePath = path.join(WEB_DIRECTORY, fileName);
  const bytes = await promisify(brotliCompress)(await readFile(filePath));
  await writeFile(`${filePath}.br`, bytes);
}

const fileNames = await readdir(WEB_DIRECTORY, { recursive: true });
await Promise.all(
  fileNames
    .filter((fileName) => COMPRESSIBLE_FILE_NAME.test(fileName))
    .map(compressFile),
);
