import assert from "node:assert/strict";
import { readdir, readFile } from "node:fs/promises";
import { describe, test } from "node:test";
import {
  getExternalDataPath,
  NEEDS_EXTERNAL_DATA,
} from "../../../../test/support/externalData.js";
import { startTestServer } from "../../../../test/support/startTestServer.js";
import { createImportPlan } from "./createImportPlan.js";
import { importCapItems } from "./importCapItems.js";
import { parseCapItems } from "./parseCapItems.js";
import { readCapFiles } from "./readCapFiles.js";

const NO_COUNTRY = "no polygon or circle lies in a country: give --country";
const NOT_ACTUAL = "<status> is Test, not Actual";
const NOTHING_TO_CANCEL = "cancels no imported alert";

/** The country, category, severity and languages of each file, or why it is skipped. */
const EXPECTED_OUTCOME_BY_FILE = {
  "au-nsw-rfs-fire.cap": "AU security 1 en",
  "ca-eccc-2022-cwhx.cap": "CA security 2 en fr",
  "ca-eccc-2022-cwvr.cap": "CA health 2 en fr",
  "ca-eccc-update-bilingual-signed.cap": "CA security 2 en fr",
  "ca-eccc-update-bilingual.cap": "CA security 1 en fr",
  "ca-naad-alert-bilingual.xml": "CA security 1 en fr",
  "ch-alertswiss-landslide.xml": "CH security 2 en",
  "ch-alertswiss-test.xml": NOT_ACTUAL,
  "de-mowas-cancel.xml": NOTHING_TO_CANCEL,
  "feeds/ca-embedded-cap.atom": "CA security 2 en fr",
  "gdacs-cyclone.xml": "VU security 2 en",
  "gdacs-earthquake.xml": "FJ security 2 en",
  "gdacs-forest-fire.xml": "VE security 2 en",
  "ie-met-eireann.xml": NO_COUNTRY,
  "il-ims-flood.xml": NO_COUNTRY,
  "is-imo-wind.cap": "IS security 2 en",
  "mo-smg-update.xml": "MO security 1 en",
  "mx-smn-cyclone-update.xml": "MX security 1",
  "ph-pagasa-test.cap": NOT_ACTUAL,
  "tw-wra.cap": NO_COUNTRY,
  "us-dhs-security-SPEC-EXAMPLE.cap": NO_COUNTRY,
  "us-ipaws-cancel-no-info.cap": NOTHING_TO_CANCEL,
  "us-nws-flood-cap11.cap": NO_COUNTRY,
  "us-nws-hurricane-update.xml": "US security 4 en",
  "us-tsunami-warning-update.cap": NO_COUNTRY,
  "usgs-earthquake-cap11.cap": "TO security 1 en",
  "usgs-earthquake-latin1.cap": "SV security 1 en",
};

const EXPECTED_LINKS_BY_FEED = {
  "au-bom-index.rss": { count: 1, pattern: /\/2026\/.+\.xml$/ },
  "gdacs-2019.rss": { count: 16, pattern: /\/cap_\d+\.xml$/ },
  "nws-index.atom": { count: 2, pattern: /wwacapget\.php/ },
};

function describeOutcome({ message, reason }) {
  const plan = createImportPlan({ records: [], alerts: [] }, {}, new Date());
  const skipReason = reason ?? plan.applyMessage(message);
  if (skipReason) return skipReason;
  const [{ country, category, severity, locale, translation }] =
    plan.changedAlerts.values();
  return [country, category, severity, locale, translation?.locale]
    .filter(Boolean)
    .join(" ");
}

describe("documents of real issuers", NEEDS_EXTERNAL_DATA, () => {
  for (const [file, expected] of Object.entries(EXPECTED_OUTCOME_BY_FILE)) {
    test(`${file} gives: ${expected}`, async () => {
      const items = await readCapFiles([getExternalDataPath("cap", file)]);
      assert.deepEqual(items.map(describeOutcome), [expected]);
    });
  }

  for (const [file, expected] of Object.entries(EXPECTED_LINKS_BY_FEED)) {
    test(`each entry of ${file} gives the link to its CAP message`, async () => {
      const bytes = await readFile(getExternalDataPath("cap/feeds", file));
      const items = parseCapItems(bytes, file);
      assert.equal(
        items.filter(({ link }) => expected.pattern.test(link)).length,
        expected.count,
      );
    });
  }

  test("every actual alert is stored, and only by the first import", async (t) => {
    const server = await startTestServer();
    t.after(server.stop);
    const files = (await readdir(getExternalDataPath("cap"))).filter(
      (file) => file !== "feeds",
    );
    const items = await readCapFiles(
      files.map((file) => getExternalDataPath("cap", file)),
    );
    const first = await importCapItems(server.context, items, {
      country: "KE",
    });
    const second = await importCapItems(server.context, items, {
      country: "KE",
    });
    assert.deepEqual(
      [first.created, second.skippedItems.length],
      [22, files.length],
    );
  });
});
