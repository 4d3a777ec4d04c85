import { newMemberSchema } from "@portolan/rules/schemas/accounts.js";
import { insertUsers } from "../../server/src/accounts/queries.js";
import { hashPassword } from "../../server/src/accounts/secrets.js";
import { insertOrganisation } from "../../server/src/organisations/queries.js";

export const SAMPLE_PASSWORD = "portolan-sample";

const ORGANISATION = {
  name: "Meridian Works",
  assistancePhone: "+33199001234",
};

// Phone numbers are in ranges that regulators reserve for fiction.
const MEMBERS = {
  traveller: { displayName: "Léa Martin", phone: "+33639981234" },
  limited: {
    displayName: "Hugo Bernard",
    locale: "fr",
    features: { assistance: false, tracking: false, secureTrip: false },
  },
  watcher: { displayName: "Wanda Kamau", role: "watcher" },
  operator: { displayName: "Inès Duval", role: "operator" },
  admin: { displayName: "Adam Becker", role: "admin" },
  marc: { displayName: "Marc Lefèvre", role: "operator", locale: "fr" },
  tom: { displayName: "Tom Okafor", phone: "+447700900123" },
  sam: { displayName: "Sam Ruiz", phone: "+447700900456" },
  ana: { displayName: "Ana Costa", locale: "fr", phone: "+33639985678" },
  priya: { displayName: "Priya Nair", phone: "+447700900789" },
  yann: { displayName: "Yann Le Goff", locale: "fr", phone: "+33639989012" },
  mei: { displayName: "Mei Tanaka" },
};

export const SAMPLE_MEMBER_KEYS = Object.keys(MEMBERS);

export const getSampleEmail = (memberKey) => `${memberKey}@meridian.example`;

export async function createSampleAccounts(db) {
  const organisation = await insertOrganisation(db, ORGANISATION);
  const passwordHash = await hashPassword(SAMPLE_PASSWORD);
  for (const [key, fields] of Object.entries(MEMBERS)) {
    const member = newMemberSchema.parse({
      email: getSampleEmail(key),
      ...fields,
    });
    await insertUsers(db, organisation.id, [{ ...member, passwordHash }]);
  }
}
