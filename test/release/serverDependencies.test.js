import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";

const PACKAGE_IMPORT =
  /(?:from |import\(|require\(|\.resolve\()\s*"((?:@[\w.-]+\/)?\w[\w.-]*)["/]/g;

for (const workspace of ["server", "rules"]) {
  test(`${workspace} imports only packages that "npm ci --omit=dev" installs`, () => {
    const directory = path.resolve(import.meta.dirname, "../..", workspace);
    const readSource = (file) =>
      readFileSync(path.join(directory, file), "utf8");
    const { dependencies } = JSON.parse(readSource("package.json"));

    const packageNames = readdirSync(directory, { recursive: true })
      .filter((file) => /^(?!node_modules).*(?<!\.test)\.js$/.test(file))
      .flatMap((file) => [...readSource(file).matchAll(PACKAGE_IMPORT)])
      .map((match) => match[1]);

    assert.ok(packageNames.includes("zod"));
    assert.deepEqual(
      packageNames.filter((name) => !(name in dependencies)),
      [],
    );
  });
}
