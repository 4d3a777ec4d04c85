import { ROLES } from "../../../rules/accounts.js";
import { buildSheet, createSheet } from "../../support/sheets.js";

const CORRECTION = { numbers: [{ number: "+254205550100" }] };

export const rules = [
  {
    route: "GET /sheets",
    roles: ROLES,
    isolation: "hidden",
    isSharedByTravellers: true,
    async prepare({ admin }) {
      const sheet = await createSheet(admin);
      return { path: "/sheets?country=KE", recordId: sheet.id };
    },
  },
  {
    route: "PUT /sheets/:id",
    roles: ["admin"],
    isolation: "not_found",
    async prepare({ admin }) {
      const sheet = await createSheet(admin);
      return { path: `/sheets/${sheet.id}`, body: buildSheet() };
    },
  },
  {
    route: "DELETE /sheets/:id",
    roles: ["admin"],
    isolation: "not_found",
    async prepare({ admin }) {
      const sheet = await createSheet(admin);
      return { path: `/sheets/${sheet.id}` };
    },
  },
  {
    route: "PUT /sheets/:id/visibility",
    roles: ["admin"],
    isolation: "none",
    async prepare({ admin }) {
      const [starter] = (await admin.get("/sheets?country=*")).body.items;
      return {
        path: `/sheets/${starter.id}/visibility`,
        body: { hidden: true },
      };
    },
  },
  {
    route: "GET /emergency-numbers",
    roles: ROLES,
    isolation: "hidden",
    isSharedByTravellers: true,
    async prepare({ admin }) {
      await admin.put("/emergency-numbers/KE", CORRECTION);
      return { recordId: CORRECTION.numbers[0].number };
    },
  },
  {
    route: "PUT /emergency-numbers/:country",
    roles: ["admin"],
    isolation: "none",
    prepare: () => ({ path: "/emergency-numbers/KE", body: CORRECTION }),
  },
  {
    route: "DELETE /emergency-numbers/:country",
    roles: ["admin"],
    isolation: "none",
    prepare: () => ({ path: "/emergency-numbers/KE" }),
  },
];
