import { pipeline } from "node:stream/promises";
import { PHOTO_UPLOAD_LIMITS } from "@portolan/rules/reports.js";
import {
  reportFiltersSchema,
  reportSchema,
  reviewSchema,
} from "@portolan/rules/schemas/reports.js";
import express from "express";
import { requireFound } from "../http/ApiError.js";
import { PAGE_SIZE, timeCursorSchema, toPage } from "../http/pagination.js";
import { parseInput } from "../http/parseInput.js";
import { exportReports } from "./exportReports.js";
import {
  findVisiblePhoto,
  findVisibleReport,
  getReportSortKey,
  listReportMarkers,
  listReports,
  summarizeReports,
} from "./queries.js";
import { attachPhoto, createReport, reviewReport } from "./writes.js";

const MAX_MARKER_COUNT = 1000;

const listQuerySchema = reportFiltersSchema.extend({
  cursor: timeCursorSchema,
});

const readPhotoBody = express.raw({
  type: () => true,
  limit: `${PHOTO_UPLOAD_LIMITS.megabytes}mb`,
});

export function addReportRoutes(context) {
  const { router, access, db, clock, log } = context;
  const allowTraveller = access.allowRoles("traveller");
  const allowAdmin = access.allowRoles("admin");
  const allowReaders = access.allowRoles("admin", "traveller");

  async function loadReport(req, res, next) {
    const report = await findVisibleReport(db, req.user, req.params.id);
    req.report = requireFound(report, "Report");
    next();
  }

  router.post("/reports", allowTraveller, async (req, res) => {
    const input = parseInput(reportSchema, req.body);
    res.json(await createReport(context, req.user, input, clock.now()));
  });

  router.get("/reports", allowReaders, async (req, res) => {
    const { cursor, ...filters } = parseInput(listQuerySchema, req.query);
    const page = { cursor, limit: PAGE_SIZE + 1 };
    const reports = await listReports(db, req.user, filters, page);
    res.json(toPage(reports, getReportSortKey));
  });

  router.get("/reports/summary", allowAdmin, async (req, res) => {
    res.json(await summarizeReports(db, req.user.orgId));
  });

  router.get("/reports/markers", allowAdmin, async (req, res) => {
    const filters = parseInput(reportFiltersSchema, req.query);
    const limit = MAX_MARKER_COUNT + 1;
    const markers = await listReportMarkers(db, req.user, filters, limit);
    res.json({
      items: markers.slice(0, MAX_MARKER_COUNT),
      isTruncated: markers.length > MAX_MARKER_COUNT,
    });
  });

  router.get("/reports/export", allowAdmin, async (req, res) => {
    const filters = parseInput(reportFiltersSchema, req.query);
    res.attachment("reports.csv");
    // A failure destroys the connection, so a partial file is never taken as whole.
    await pipeline(exportReports(db, req.user, filters), res).catch((err) =>
      log.warn({ err }, "report export interrupted"),
    );
  });

  router.get("/reports/:id", allowReaders, loadReport, (req, res) => {
    res.json(req.report);
  });

  router.post("/reports/:id/review", allowAdmin, async (req, res) => {
    const { note } = parseInput(reviewSchema, req.body);
    const review = { reportId: req.params.id, note };
    res.json(await reviewReport(context, req.user, review, clock.now()));
  });

  router.put(
    "/reports/:id/photo",
    allowTraveller,
    loadReport,
    readPhotoBody,
    async (req, res) => {
      res.json(await attachPhoto(context, req.report.id, req.body));
    },
  );

  router.get("/reports/:id/photo", allowReaders, async (req, res) => {
    const photo = await findVisiblePhoto(db, req.user, req.params.id);
    res.type("jpeg").send(requireFound(photo, "Photo").jpeg);
  });
}
