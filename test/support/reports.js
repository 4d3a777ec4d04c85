import { randomUUID } from "node:crypto";
import sharp from "sharp";

/** A valid body for POST /reports, in central Nairobi. */
export const buildReport = (fields) => ({
  id: randomUUID(),
  category: "unrest",
  severity: 2,
  description: "Crowd blocking the ring road",
  lat: -1.2864,
  lng: 36.8172,
  createdAt: new Date().toISOString(),
  ...fields,
});

/** Stores a report as `traveller` and returns it. */
export const postReport = async (traveller, fields) =>
  (await traveller.post("/reports", buildReport(fields))).body;

/** A sharp pipeline for a plain image. */
export const createImage = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: "teal" } });

export const JPEG_HEADERS = { "Content-Type": "image/jpeg" };

export const putPhoto = (traveller, reportId, bytes) =>
  traveller.put(`/reports/${reportId}/photo`, bytes, JPEG_HEADERS);

/** A 4000×3000 JPEG as a phone held upright saves it: EXIF orientation 6, with GPS tags. */
export const createCameraPhoto = () =>
  createImage(4000, 3000)
    .withMetadata({ orientation: 6 })
    .withExif({ IFD3: { GPSLatitudeRef: "S", GPSLatitude: "1/1 17/1 11/1" } })
    .jpeg()
    .toBuffer();
