import assert from "node:assert/strict";
import { test } from "node:test";
import {
  getExpiry,
  listDocumentsAtRisk,
  maskNumber,
  sortByExpiry,
} from "./documents.js";
import { documentSchema } from "./schemas/documents.js";

const createDocument = (fields) => ({
  type: "passport",
  number: "19AB04821",
  issuingCountry: "FR",
  issueDate: null,
  expiryDate: null,
  images: [],
  ...fields,
});

const listErrorPaths = (fields) =>
  documentSchema
    .safeParse(createDocument(fields))
    .error?.issues.map((issue) => issue.path.join("."));

test("expiry before issue is an error on the expiry date", () => {
  assert.deepEqual(
    listErrorPaths({ issueDate: "2030-05-10", expiryDate: "2030-05-09" }),
    ["expiryDate"],
  );
});

test("a document with only a type is refused", () => {
  assert.deepEqual(listErrorPaths({ number: "", issuingCountry: null }), [
    "images",
  ]);
});

test("a fifth image is refused", () => {
  assert.deepEqual(
    listErrorPaths({ images: Array(5).fill({ name: "image" }) }),
    ["images"],
  );
});

for (const [expiryDate, expected] of [
  ["2030-03-03", "valid"],
  ["2030-03-02", "expiring"],
  ["2030-01-01", "expiring"],
  ["2029-12-31", "expired"],
  [null, "none"],
]) {
  test(`on 2030-01-01, expiry ${expiryDate} has status ${expected}`, () => {
    assert.equal(getExpiry({ expiryDate }, "2030-01-01").status, expected);
  });
}

test("a masked number shows at most four characters and at most half", () => {
  assert.deepEqual(["19AB04821", "4821", "7"].map(maskNumber), [
    "••••\u00a04821",
    "••••\u00a021",
    "••••\u00a0",
  ]);
});

test("documents sort by soonest expiry, with no expiry last", () => {
  const documents = [null, "2031-01-01", "2030-01-01"].map((expiryDate) => ({
    expiryDate,
  }));
  assert.deepEqual(sortByExpiry(documents), documents.toReversed());
});

const trip = {
  endDate: "2030-08-31",
  legs: [
    { country: "KE", endDate: "2030-08-20" },
    { country: "UG", endDate: "2030-08-31" },
  ],
};

for (const [type, issuingCountry, expiryDate, expectedCount] of [
  ["passport", "FR", "2031-02-28", 1],
  ["passport", "FR", "2031-03-01", 0],
  ["visa", "KE", "2030-08-19", 1],
  ["visa", "KE", "2030-08-20", 0],
  ["visa", "JP", "2030-01-01", 0],
  ["insurance", "KE", "2030-01-01", 0],
]) {
  test(`a ${issuingCountry} ${type} expiring ${expiryDate} gives ${expectedCount} trip warnings`, () => {
    const documents = [{ type, issuingCountry, expiryDate }];
    assert.equal(listDocumentsAtRisk(documents, trip).length, expectedCount);
  });
}

test("a passport that has been renewed gives no trip warning", () => {
  const documents = ["2030-01-01", "2040-01-01"].map((expiryDate) =>
    createDocument({ expiryDate }),
  );
  assert.deepEqual(listDocumentsAtRisk(documents, trip), []);
});
