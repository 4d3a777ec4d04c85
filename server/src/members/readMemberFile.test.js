import assert from "node:assert/strict";
import { test } from "node:test";
import { readMemberFile } from "./readMemberFile.js";

const readFirstRow = async (text) =>
  (await readMemberFile(Buffer.from(text))).rows[0];

for (const [description, text] of Object.entries({
  "a clean English file":
    "email,name,role,language,phone,assistance,tracking,secureTrip\nlea@example.com,Léa Martin,operator,fr,+33639981234,true,false,true",
  "a French file saved by Excel":
    "\uFEFFListe du personnel;;\r\n;;\r\nCourriel;NOM;Rôle;Langue;Téléphone;Assistance;Suivi;Sécuriser mon trajet\r\n Lea@Example.com ;Léa  Martin;Opératrice;Français;'+33 (0)6 39 98 12 34;Oui;NON;VRAI\r\n",
})) {
  test(`${description} gives every field`, async () => {
    assert.deepEqual((await readFirstRow(text)).fields, {
      email: "lea@example.com",
      displayName: "Léa Martin",
      role: "operator",
      locale: "fr",
      phone: "+33639981234",
      features: { assistance: true, tracking: false, secureTrip: true },
    });
  });
}

for (const [headings, cells] of [
  ["Nom,Prénom", "Martin,Léa"],
  ["First name,Last name", "Léa,Martin"],
  ["Name,First name", "Léa Martin,Léa"],
]) {
  test(`the columns ${headings} give the full name`, async () => {
    const row = await readFirstRow(`email,${headings}\na@example.com,${cells}`);
    assert.equal(row.fields.displayName, "Léa Martin");
  });
}

for (const [column, value] of [
  ["role", "manager"],
  ["locale", "de"],
  ["tracking", "maybe"],
  ["phone", "06 39 98 12 34"],
  ["phone", "3.36E+10"],
]) {
  test(`${column} "${value}" is an error that names the cell`, async () => {
    const row = await readFirstRow(`email,${column}\na@example.com,${value}`);
    assert.deepEqual(row.errors, [{ code: "invalid", column, value }]);
  });
}

test("a name with an unquoted comma is an error, not a shortened name", async () => {
  const row = await readFirstRow("email,name\na@example.com,Martin, Léa");
  assert.deepEqual(row.errors, [{ code: "extra_cells" }]);
});

test("a file of over 100,000 rows is refused", async () => {
  await assert.rejects(readFirstRow(`email${"\na".repeat(100_001)}`), {
    code: "too_large",
  });
});
