import { randomUUID } from "node:crypto";
import { ROLES } from "../../rules/accounts.js";
import { newMemberSchema } from "../../rules/schemas/accounts.js";
import { insertDevice } from "../../server/src/accounts/deviceQueries.js";
import { findUser, insertUsers } from "../../server/src/accounts/queries.js";
import { hashPassword, hashSecret } from "../../server/src/accounts/secrets.js";
import { insertOrganisation } from "../../server/src/organisations/queries.js";
import { createTestClient } from "./clients.js";

const password = randomUUID();
const passwordHash = await hashPassword(password);

const DISPLAY_NAME_BY_ROLE = {
  traveller: "Léa Martin",
  watcher: "Wanda Kamau",
  operator: "Inès Duval",
  admin: "Adam Becker",
};

/** Creates organisations and signed-in members directly in the server's database. */
export function createAccountFactory(server) {
  /**
   * @param {object} [fields] any of newMemberSchema's; a traveller by default
   * @returns the user record, with `password` and the methods of createTestClient
   */
  async function createMember(orgId, { role = "traveller", ...fields } = {}) {
    const { db, access, clock } = server.context;
    const member = newMemberSchema.parse({
      email: `${role}.${randomUUID().slice(0, 8)}@example.com`,
      displayName: DISPLAY_NAME_BY_ROLE[role],
      role,
      ...fields,
    });
    const [{ id }] = await insertUsers(db, orgId, [
      { ...member, passwordHash },
    ]);
    const user = await findUser(db, id);
    const refreshToken = randomUUID();
    const refreshTokenHash = hashSecret(refreshToken);
    const { id: deviceId } = await insertDevice(
      db,
      { userId: user.id, kind: "phone", refreshTokenHash },
      clock.now(),
    );
    // Signed on each use, so that moving the clock does not expire it.
    const getToken = () => access.signToken(user, deviceId);
    const client = createTestClient(server.url, getToken);
    return { ...user, ...client, password, refreshToken, deviceId };
  }

  /**
   * Creates an organisation with one member of each role.
   * @returns `{id, name, assistancePhone, traveller, watcher, operator, admin, createMember}`
   */
  async function createOrganisation(fields) {
    const organisation = await insertOrganisation(server.context.db, {
      name: "Meridian Works",
      assistancePhone: "+33199001234",
      ...fields,
    });
    organisation.createMember = (member) =>
      createMember(organisation.id, member);
    for (const role of ROLES) {
      organisation[role] = await organisation.createMember({ role });
    }
    return organisation;
  }

  return { createOrganisation };
}
