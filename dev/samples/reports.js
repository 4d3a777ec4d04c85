import { randomUUID } from "node:crypto";
import path from "node:path";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@portolan/rules/durations.js";
import sharp from "sharp";

const REPORTS = [
  {
    author: "yann",
    ageMs: 6 * DAY_MS,
    category: "other",
    severity: 1,
    description:
      "De faux taxis attendent à la sortie de l’aéroport. Mieux vaut réserver par l’hôtel.",
    position: { lat: 14.6708, lng: -17.0733, isPinned: true },
    review: {},
  },
  {
    author: "mei",
    ageMs: 3 * DAY_MS,
    category: "medical",
    severity: 2,
    description:
      "Three colleagues fell ill after lunch at the site canteen. One is seeing a doctor.",
    position: { lat: 0.3136, lng: 32.5811, accuracyM: 35 },
    review: { note: "The site manager has closed the canteen for inspection." },
  },
  {
    author: "traveller",
    ageMs: 26 * HOUR_MS,
    category: "theft",
    severity: 1,
    description:
      "A phone was snatched through an open car window in slow traffic on Kenyatta Avenue.",
    position: { lat: -1.2853, lng: 36.8196, accuracyM: 14 },
    review: { note: "Thank you. Our drivers now keep the windows closed." },
  },
  {
    author: "sam",
    ageMs: 3 * HOUR_MS,
    category: "unrest",
    severity: 2,
    description:
      "A crowd is blocking the road to the port. Police are turning cars back.",
    position: { lat: -4.0435, lng: 39.6582, accuracyM: 18 },
  },
  {
    author: "ana",
    ageMs: 12 * MINUTE_MS,
    category: "natural_event",
    severity: 3,
    description:
      "The road is under fast water south of Nakuru. We have turned back and are safe. Do not try to cross.",
    position: { lat: -0.3712, lng: 36.1489, accuracyM: 9 },
    expectsPhoto: true,
  },
];

export const renderSamplePhoto = () =>
  sharp(path.join(import.meta.dirname, "floodedRoad.svg"))
    .jpeg()
    .toBuffer();

export async function loadSampleReports({ members }) {
  for (const { author, ageMs, position, review, ...fields } of REPORTS) {
    const id = randomUUID();
    const createdAt = new Date(Date.now() - ageMs);
    const { request } = members[author];
    await request("POST", "/reports", {
      id,
      createdAt,
      ...position,
      ...fields,
    });
    if (fields.expectsPhoto) {
      await request("PUT", `/reports/${id}/photo`, await renderSamplePhoto());
    }
    if (review) {
      await members.admin.request("POST", `/reports/${id}/review`, review);
    }
  }
}
