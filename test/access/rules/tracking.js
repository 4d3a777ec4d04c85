import { HOUR_MS } from "../../../rules/durations.js";
import { createFix, startSession } from "../../support/tracking.js";

const startStaleSession = ({ traveller }, { clock }) =>
  startSession(traveller, clock.now() - HOUR_MS);

/** Creates a `prepare` function from one that describes a request on a stale session. */
const withSession = (describeRequest) => async (organisation, server) =>
  describeRequest(await startStaleSession(organisation, server), server);

export const rules = [
  {
    route: "PUT /sessions/:id",
    roles: ["traveller"],
    features: ["secureTrip"],
    prepare: withSession(({ path, response }) => ({
      path,
      body: { intervalMin: 5, startedAt: response.body.startedAt },
    })),
  },
  {
    route: "POST /sessions/:id/fixes",
    roles: ["traveller"],
    features: ["secureTrip", "tracking"],
    prepare: withSession(({ path }, { clock }) => ({
      path: `${path}/fixes`,
      body: { fixes: [createFix(clock.now())] },
    })),
  },
  {
    route: "GET /me/sessions",
    roles: ["traveller"],
    isolation: "hidden",
    prepare: withSession(({ id }) => ({ recordId: id })),
  },
  {
    route: "GET /me/sessions/:id/track",
    roles: ["traveller"],
    prepare: withSession(({ path }) => ({ path: `/me${path}/track` })),
  },
  {
    route: "GET /me/track-openings",
    roles: ["traveller"],
    isolation: "hidden",
    async prepare(organisation, server) {
      const session = await startStaleSession(organisation, server);
      await organisation.watcher.get(`${session.path}/track`);
      return { recordId: session.id };
    },
  },
  {
    route: "GET /sessions",
    roles: ["watcher"],
    isolation: "hidden",
    prepare: withSession(({ id }) => ({ recordId: id })),
  },
  {
    route: "GET /sessions/:id/track",
    roles: ["watcher"],
    prepare: withSession(({ path }) => ({ path: `${path}/track` })),
  },
  {
    route: "POST /sessions/:id/end",
    roles: ["watcher"],
    prepare: withSession(({ path }) => ({ path: `${path}/end` })),
  },
];
