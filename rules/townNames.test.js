import assert from "node:assert/strict";
import { test } from "node:test";
import { getTownName, isTownNamed, matchesTownSearch } from "./townNames.js";

const LONDON = { country: "GB", name: "London" };

test("a town is named in the reader's language", () => {
  assert.equal(getTownName(LONDON, "fr"), "Londres");
  assert.equal(getTownName({ country: "CH", name: "Genève" }, "en"), "Geneva");
});

test("a town of the same name in another country is not translated", () => {
  assert.equal(getTownName({ country: "CA", name: "London" }, "fr"), "London");
});

test("a town is recognised by its whole name in either language", () => {
  assert.deepEqual(
    ["london", " LONDRES", "Londr"].map((text) => isTownNamed(LONDON, text)),
    [true, true, false],
  );
});

test("a search matches the start of a translated name", () => {
  assert.equal(matchesTownSearch(LONDON, "londr"), true);
});
