import { randomUUID } from "node:crypto";
import path from "node:path";
import { importPlaces } from "../../server/src/places/import/importPlaces.js";

/** Well-known places at approximate positions. Their numbers are in a range reserved for fiction. */
export const importSamplePlaces = (context) =>
  importPlaces(context, path.join(import.meta.dirname, "places.csv"), {
    source: "Approximate sample",
    reportProgress() {},
  });

export async function loadSamplePlaces({ context, members }) {
  await importSamplePlaces(context);
  await members.admin.request("PUT", `/places/${randomUUID()}`, {
    type: "hospital",
    name: "Company clinic (sample)",
    address: "Westlands, Nairobi",
    phone: "+33 1 99 00 20 10",
    lat: -1.265,
    lng: 36.802,
  });
}
