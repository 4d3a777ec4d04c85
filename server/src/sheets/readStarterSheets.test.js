import assert from "node:assert/strict";
import { test } from "node:test";
import { SHEET_KINDS, SHEET_PHASES } from "@portolan/rules/sheets.js";
import { readStarterSheets } from "./readStarterSheets.js";

const sheets = readStarterSheets();

const getKey = ({ country, phase, kind }) => `${country}/${phase}/${kind}`;
const listNumbers = ({ bodyMarkdown }) => bodyMarkdown.match(/\d+/g)?.sort();
const countListItems = ({ bodyMarkdown }) =>
  bodyMarkdown.match(/^- /gm)?.length;

test("each country has one sheet for every phase and kind", () => {
  const countries = [...new Set(sheets.map((sheet) => sheet.country))];
  const expectedKeys = countries.flatMap((country) =>
    SHEET_PHASES.flatMap((phase) =>
      SHEET_KINDS.map((kind) => getKey({ country, phase, kind })),
    ),
  );
  assert.deepEqual(sheets.map(getKey), expectedKeys);
});

test("each sheet names its source and date", () => {
  const unsourced = sheets.filter(({ source }) => !source.name || !source.date);
  assert.deepEqual(unsourced.map(getKey), []);
});

test("both languages give the same numbers", () => {
  for (const sheet of sheets) {
    assert.deepEqual(
      listNumbers(sheet.translation),
      listNumbers(sheet),
      getKey(sheet),
    );
  }
});

test("both languages have as many list items", () => {
  for (const sheet of sheets) {
    assert.equal(
      countListItems(sheet.translation),
      countListItems(sheet),
      getKey(sheet),
    );
  }
});
