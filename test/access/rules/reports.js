import {
  buildReport,
  createImage,
  JPEG_HEADERS,
  postReport,
  putPhoto,
} from "../../support/reports.js";

const jpeg = await createImage().jpeg().toBuffer();

const prepareList = async ({ traveller }) => ({
  recordId: (await postReport(traveller)).id,
});

const prepareRecord =
  (pathSuffix, request) =>
  async ({ traveller }) => {
    const { id } = await postReport(traveller);
    await putPhoto(traveller, id, jpeg);
    return { path: `/reports/${id}${pathSuffix}`, ...request };
  };

export const rules = [
  {
    route: "POST /reports",
    roles: ["traveller"],
    async prepare({ traveller }) {
      const { id } = await postReport(traveller);
      return { body: buildReport({ id }) };
    },
  },
  {
    route: "GET /reports",
    roles: ["admin", "traveller"],
    isolation: "hidden",
    prepare: prepareList,
  },
  { route: "GET /reports/summary", roles: ["admin"], isolation: "none" },
  {
    route: "GET /reports/markers",
    roles: ["admin"],
    isolation: "hidden",
    prepare: prepareList,
  },
  {
    route: "GET /reports/export",
    roles: ["admin"],
    isolation: "hidden",
    prepare: prepareList,
  },
  {
    route: "GET /reports/:id",
    roles: ["admin", "traveller"],
    prepare: prepareRecord(""),
  },
  {
    route: "POST /reports/:id/review",
    roles: ["admin"],
    prepare: prepareRecord("/review"),
  },
  {
    route: "PUT /reports/:id/photo",
    roles: ["traveller"],
    prepare: prepareRecord("/photo", { body: jpeg, headers: JPEG_HEADERS }),
  },
  {
    route: "GET /reports/:id/photo",
    roles: ["admin", "traveller"],
    prepare: prepareRecord("/photo"),
  },
];
