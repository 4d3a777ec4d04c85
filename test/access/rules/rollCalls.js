import {
  buildAnswer,
  buildMark,
  buildRollCall,
  startRollCall,
  waitForRollCallLinks,
} from "../../support/rollCalls.js";
import { buildLeg, createTrip } from "../../support/trips.js";

const roles = ["watcher"];

const prepareRecord =
  (pathSuffix, buildBody) =>
  async ({ watcher, traveller }) => {
    const { id } = await startRollCall(watcher, [traveller]);
    return {
      path: `/roll-calls/${id}${pathSuffix}`,
      body: buildBody?.(traveller),
    };
  };

const prepareList = async ({ watcher, traveller }) => ({
  recordId: (await startRollCall(watcher, [traveller])).id,
});

async function createLinkToken({ watcher, traveller }, server) {
  await startRollCall(watcher, [traveller]);
  return (await waitForRollCallLinks(server, traveller)).token;
}

export const rules = [
  {
    route: "GET /whereabouts/countries",
    roles,
    isolation: "hidden",
    async prepare({ traveller }) {
      await createTrip(traveller, [buildLeg(new Date())]);
      return { recordId: '"KE"' };
    },
  },
  {
    route: "GET /whereabouts",
    roles,
    isolation: "hidden",
    async prepare({ traveller }) {
      await createTrip(traveller, [buildLeg(new Date())]);
      return { path: "/whereabouts?country=KE", recordId: traveller.id };
    },
  },
  {
    route: "GET /travellers",
    roles,
    isolation: "hidden",
    prepare: ({ traveller }) => ({
      path: "/travellers?country=KE",
      recordId: traveller.id,
    }),
  },
  {
    route: "POST /roll-calls",
    roles,
    async prepare({ watcher, traveller }) {
      const { id } = await startRollCall(watcher, [traveller]);
      return { body: buildRollCall({ id, addedUserIds: [traveller.id] }) };
    },
  },
  {
    route: "GET /roll-calls",
    roles,
    isolation: "hidden",
    prepare: prepareList,
  },
  ...["", "/summary", "/people", "/unasked", "/export"].map((suffix) => ({
    route: `GET /roll-calls/:id${suffix}`,
    roles,
    prepare: prepareRecord(suffix),
  })),
  ...["/remind", "/close"].map((suffix) => ({
    route: `POST /roll-calls/:id${suffix}`,
    roles,
    prepare: prepareRecord(suffix),
  })),
  {
    route: "POST /roll-calls/:id/people",
    roles,
    prepare: prepareRecord("/people", ({ id }) => ({ addedUserIds: [id] })),
  },
  {
    route: "POST /roll-calls/:id/marks",
    roles,
    prepare: prepareRecord("/marks", (traveller) =>
      buildMark(traveller, "safe"),
    ),
  },
  {
    route: "GET /me/roll-calls",
    roles: ["traveller"],
    isolation: "hidden",
    prepare: prepareList,
  },
  {
    route: "POST /roll-calls/:id/answers",
    roles: ["traveller"],
    prepare: prepareRecord("/answers", () => buildAnswer("need_help")),
  },
  {
    route: "GET /roll-call-link",
    roles: "anyone",
    async prepare(organisation, server) {
      const token = await createLinkToken(organisation, server);
      return { path: `/roll-call-link?token=${token}` };
    },
  },
  {
    route: "POST /roll-call-link/answers",
    roles: "anyone",
    async prepare(organisation, server) {
      const token = await createLinkToken(organisation, server);
      return { body: buildAnswer("safe", { token }) };
    },
  },
];
