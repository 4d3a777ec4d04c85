const roles = ["admin"];

export const rules = [
  {
    route: "PATCH /organisation",
    roles,
    isolation: "hidden",
    prepare: ({ id }) => ({ body: { name: "Meridian" }, recordId: id }),
  },
  {
    route: "GET /organisation/mail",
    roles,
    isolation: "hidden",
    async prepare({ traveller }, server) {
      await server.db.query(
        "INSERT INTO mail_failures (user_id, failed_at) VALUES ($1, $2)",
        [traveller.id, server.clock.now()],
      );
      return { recordId: traveller.id };
    },
  },
  {
    route: "GET /audit-entries",
    roles,
    isolation: "hidden",
    async prepare({ admin, traveller }) {
      await admin.patch(`/members/${traveller.id}`, { locale: "fr" });
      return {
        path: `/audit-entries?memberId=${traveller.id}`,
        recordId: traveller.id,
      };
    },
  },
];
