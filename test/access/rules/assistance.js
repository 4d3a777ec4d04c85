import { createMessage, openCase } from "../../support/cases.js";

const OPERATOR = ["operator"];
const PARTICIPANTS = ["traveller", "operator"];

const prepareCase = async ({ traveller }) => ({
  recordId: await openCase(traveller),
});

function createCaseRule(route, roles, createBody) {
  return {
    route,
    roles,
    isolation: "not_found",
    async prepare({ traveller }) {
      const caseId = await openCase(traveller);
      const path = route.split(" ")[1].replace(":id", caseId);
      return { path, body: createBody?.() };
    },
  };
}

export const rules = [
  {
    route: "GET /cases",
    roles: PARTICIPANTS,
    isolation: "hidden",
    prepare: prepareCase,
  },
  {
    route: "GET /cases/latest",
    roles: ["traveller"],
    isolation: "hidden",
    prepare: prepareCase,
  },
  { route: "GET /cases/counts", roles: OPERATOR, isolation: "none" },
  {
    route: "GET /operators",
    roles: OPERATOR,
    isolation: "hidden",
    prepare: ({ operator }) => ({ recordId: operator.id }),
  },
  {
    ...createCaseRule("POST /cases/:id/messages", PARTICIPANTS, createMessage),
    features: ["assistance"],
  },
  createCaseRule("GET /cases/:id", PARTICIPANTS),
  createCaseRule("GET /cases/:id/messages", PARTICIPANTS),
  createCaseRule("POST /cases/:id/read", PARTICIPANTS, () => ({ sequence: 1 })),
  createCaseRule("POST /cases/:id/assign", OPERATOR),
  createCaseRule("POST /cases/:id/release", OPERATOR),
  createCaseRule("POST /cases/:id/close", OPERATOR),
  createCaseRule("GET /cases/:id/notes", OPERATOR),
  createCaseRule("POST /cases/:id/notes", OPERATOR, createMessage),
];
