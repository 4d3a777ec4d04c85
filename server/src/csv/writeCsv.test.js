import assert from "node:assert/strict";
import { test } from "node:test";
import { writeCsv } from "./writeCsv.js";

const writeCell = (value) =>
  writeCsv([{ value }], { value: "Value" }).split("\r\n")[1];

test("an empty table has a byte order mark and its header", () => {
  assert.equal(writeCsv([], { a: "Nom", b: "Ville" }), "\uFEFFNom,Ville\r\n");
});

test("text that starts like a formula is escaped", () => {
  assert.equal(writeCell("=1+1"), "'=1+1");
});

test("a formula after a semicolon stays inside its cell", () => {
  assert.equal(writeCell("a;=1+1"), '"a;=1+1"');
});

test("a negative number stays a number", () => {
  assert.equal(writeCell(-1.2864), "-1.2864");
});

test("a date is written in ISO 8601", () => {
  assert.equal(writeCell(new Date(0)), "1970-01-01T00:00:00.000Z");
});
