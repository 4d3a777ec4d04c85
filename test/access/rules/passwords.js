import { randomUUID } from "node:crypto";
import { ROLES } from "../../../rules/accounts.js";
import { readPasswordMail } from "../../support/readPasswordMail.js";

export const rules = [
  {
    route: "POST /auth/forgot-password",
    roles: "anyone",
    prepare: ({ traveller: { email } }) => ({ body: { email } }),
  },
  {
    route: "POST /auth/set-password",
    roles: "anyone",
    async prepare({ traveller: { email } }, server) {
      await server.anonymous.post("/auth/forgot-password", { email });
      const { code } = readPasswordMail(await server.waitForMail(email));
      return { body: { email, code, password: randomUUID() } };
    },
  },
  {
    route: "POST /me/password",
    roles: ROLES,
    isolation: "none",
    prepare: ({ traveller }) => ({
      body: { currentPassword: traveller.password, password: randomUUID() },
    }),
  },
];
