import assert from "node:assert/strict";
import { test } from "node:test";
import { matchesSearch } from "./searchText.js";

for (const [text, query] of [
  ["Hôpital Saint-Louis", "LOUIS hop"],
  ["Hôtel-Dieu d’Angers", "d'angers"],
  ["Sacré-Cœur", "coeur"],
  ["Łódź", "lodz"],
  ["İstanbul Kadıköy", "istanbul kadikoy"],
  ["Bệnh viện Đà Nẵng", "benh da nang"],
  ["Νοσοκομείο", "ΝΟΣ"],
  ["Больница Королёва", "королева"],
  ["مُسْتَشْفَى", "مستشفى"],
  ["北京协和医院", "协和"],
  ["Nairobi", " "],
]) {
  test(`"${query}" matches "${text}"`, () => {
    assert.equal(matchesSearch(text, query), true);
  });
}

test("the middle of a word does not match", () => {
  assert.equal(matchesSearch("Nairobi", "robi"), false);
});

test("every word of the query must match", () => {
  assert.equal(matchesSearch("Nairobi Hospital", "nairobi police"), false);
});
