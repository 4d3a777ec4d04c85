import { buildLeg, createTrip } from "../../support/trips.js";

const createCurrentTrip = ({ traveller }, { clock }) =>
  createTrip(traveller, [buildLeg(clock.now())]);

export const rules = [
  {
    route: "GET /trips",
    roles: ["traveller"],
    isolation: "hidden",
    async prepare(organisation, server) {
      const trip = await createCurrentTrip(organisation, server);
      return { recordId: trip.id };
    },
  },
  {
    route: "PUT /trips/:id",
    roles: ["traveller"],
    isolation: "not_found",
    async prepare(organisation, server) {
      const trip = await createCurrentTrip(organisation, server);
      return { path: `/trips/${trip.id}`, body: trip };
    },
  },
  {
    route: "DELETE /trips/:id",
    roles: ["traveller"],
    isolation: "not_found",
    async prepare(organisation, server) {
      const trip = await createCurrentTrip(organisation, server);
      return { path: `/trips/${trip.id}` };
    },
  },
];
