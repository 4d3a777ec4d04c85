import assert from "node:assert/strict";
import { test } from "node:test";
import { readTable } from "./readTable.js";

const LAYOUT = {
  columns: {
    name: ["name", "nom"],
    city: ["city", "ville"],
    phone: ["phone", "téléphone"],
  },
  required: ["name", "city"],
};

const readText = (text, encoding) =>
  readTable(Buffer.from(text, encoding), LAYOUT);

for (const [description, text] of Object.entries({
  commas: "name,city\nLéa,Lyon\n",
  semicolons: "name;city\r\nLéa;Lyon\r\n",
  tabs: "name\tphone\tcity\nLéa\t\tLyon",
  "a byte order mark": '\uFEFF"name";"city"\n"Léa";"Lyon"',
  "a sep= line": "sep=;\nname;city\nLéa;Lyon",
  "a title row": "Staff, by name\n\nname;city\nLéa;Lyon",
  "empty rows": "name,city\n\n,\nLéa,Lyon\n , \n",
  "spaces around cells": 'name , city\n Léa , " Lyon " ',
  "aliases in another case and order": "VILLE,Nom :\nLyon,Léa",
  "mixed line endings": "name,city\rLéa,Lyon\r\n\n",
  "a repeated header": "name,city\nLéa,Lyon\nname,city",
  "decomposed accents": "name,city\nLe\u0301a,Lyon",
})) {
  test(`a file with ${description} gives the clean file's cells`, async () => {
    assert.deepEqual(
      (await readText(text)).rows.map((row) => row.cells),
      [{ name: "Léa", city: "Lyon", phone: "" }],
    );
  });
}

test("line numbers are a spreadsheet's row numbers", async () => {
  const { rows } = await readText('Title\n\nname,city\n"A\nB",Lyon\n,\nC,Nice');
  assert.deepEqual(
    rows.map((row) => row.line),
    [4, 6],
  );
});

test("a row with an unquoted delimiter is flagged", async () => {
  const { rows } = await readText(
    'name,city\nMartin, Léa,Lyon\n"Ruiz, Sam",Nice,',
  );
  assert.deepEqual(
    rows.map((row) => row.hasExtraCells),
    [true, false],
  );
});

test("unknown and less preferred headings are reported as ignored", async () => {
  const { ignoredHeadings } = await readText("nom,name,city,team,\n");
  assert.deepEqual(ignoredHeadings, ["nom", "team"]);
});

for (const encoding of ["latin1", "utf16le"]) {
  test(`${encoding} text is refused with how to save it`, async () => {
    await assert.rejects(readText("name,city\nLéa,Lyon", encoding), {
      message: /CSV UTF-8/,
    });
  });
}

for (const [text, details] of [
  ["", { reason: "missing_columns", columns: ["name", "city"] }],
  ["name;team\nLéa;Sales", { reason: "missing_columns", columns: ["city"] }],
  ["name,city,City\n", { reason: "duplicate_column", heading: "city" }],
  ['name,city\n\n"Léa,Lyon\nSam,Nice', { reason: "unmatched_quote", line: 3 }],
]) {
  test(`${JSON.stringify(text)} is refused as ${details.reason}`, async () => {
    await assert.rejects(readText(text), { code: "invalid", details });
  });
}

test("a character that spans two chunks of a large file is intact", async () => {
  const { rows } = await readText(`name,city${"\nÉéè,東京都".repeat(5000)}`);
  assert.deepEqual(
    new Set(rows.map(({ cells }) => cells.name + cells.city)),
    new Set(["Ééè東京都"]),
  );
});
