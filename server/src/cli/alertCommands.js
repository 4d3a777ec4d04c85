import { isAlertCurrent } from "@portolan/rules/alerts.js";
import { countrySchema, idSchema } from "@portolan/rules/fields.js";
import { newAlertSchema } from "@portolan/rules/schemas/alerts.js";
import * as z from "zod";
import { importCapItems } from "../alerts/cap/importCapItems.js";
import { readCapFiles } from "../alerts/cap/readCapFiles.js";
import { pollFeeds } from "../alerts/feeds/pollFeeds.js";
import { deleteFeed, listFeeds, saveFeed } from "../alerts/feeds/queries.js";
import { HOST, publishAlert, withdrawAlert } from "../alerts/publishing.js";
import { listGlobalAlerts } from "../alerts/queries.js";
import { requireFound } from "../http/ApiError.js";
import { parseOptions } from "./parseOptions.js";
import { runCommand } from "./runCommand.js";

// CAP's Severe. A feed's lesser warnings are too local to notify a whole country.
const DEFAULT_FEED_MIN_SEVERITY = 3;
const COUNTRY_OPTION = [
  "--country <code>",
  "the country of every alert (default: from each alert's geometry)",
];

const OPTION_BY_FIELD = {
  id: "<id>",
  url: "<url>",
  expiresAt: "--expires",
  minSeverity: "--min-severity",
  "translation.title": "--title-fr",
  "translation.body": "--body-fr",
};

const idArgumentSchema = z.object({ id: idSchema });
const countryOptionSchema = z.object({ country: countrySchema.optional() });
const feedSchema = countryOptionSchema.extend({
  url: z.url({ protocol: /^https?$/, error: "Must be an http or https URL" }),
  minSeverity: newAlertSchema.shape.severity,
});

/** Names each skipped item on stderr, and returns `report` with their count instead. */
function printSkippedItems({ skippedItems, ...report }) {
  for (const { source, reason } of skippedItems) {
    console.error(`Skipped ${source}: ${reason}`);
  }
  return { ...report, skipped: skippedItems.length };
}

function runPublish({ expires, titleFr, bodyFr, ...options }) {
  const hasTranslation = titleFr !== undefined || bodyFr !== undefined;
  const input = {
    ...options,
    expiresAt: expires,
    ...(hasTranslation && {
      locale: "en",
      translation: { locale: "fr", title: titleFr, body: bodyFr },
    }),
  };
  const alert = parseOptions(newAlertSchema, input, OPTION_BY_FIELD);
  return runCommand((core) => {
    if (!isAlertCurrent(alert, core.clock.now())) {
      console.error(
        `--expires ${expires} is in the past: nobody will see this alert.`,
      );
    }
    return publishAlert(core, HOST, alert);
  });
}

async function runImport(filePaths, options) {
  const { country } = parseOptions(countryOptionSchema, options);
  const items = await readCapFiles(filePaths);
  await runCommand(async (core) =>
    printSkippedItems(await importCapItems(core, items, { country })),
  );
}

const runFeedPoll = () =>
  runCommand(async (core) => {
    const reports = await pollFeeds(core, core.clock.now());
    for (const { url, error } of reports.filter((report) => report.error)) {
      console.error(`${url}: ${error}`);
      process.exitCode = 1;
    }
    return { items: reports.map(printSkippedItems) };
  });

function addFeedCommands(feed) {
  feed
    .command("add <url>")
    .description("subscribe to a feed, or replace its options")
    .option(...COUNTRY_OPTION)
    .option(
      "--min-severity <1-4>",
      "1 Minor, 2 Moderate, 3 Severe, 4 Extreme",
      Number,
      DEFAULT_FEED_MIN_SEVERITY,
    )
    .action((url, options) => {
      const input = parseOptions(
        feedSchema,
        { url, ...options },
        OPTION_BY_FIELD,
      );
      return runCommand(({ db }) => saveFeed(db, input));
    });

  feed
    .command("list")
    .description("list the feeds, with the time and error of their last poll")
    .action(() =>
      runCommand(async ({ db }) => ({ items: await listFeeds(db) })),
    );

  feed.command("poll").description("poll every feed now").action(runFeedPoll);

  feed
    .command("remove <id>")
    .description("unsubscribe; the feed's alerts stay until they expire")
    .action((id) => {
      parseOptions(idArgumentSchema, { id }, OPTION_BY_FIELD);
      return runCommand(async ({ db }) =>
        requireFound(await deleteFeed(db, id), "Feed"),
      );
    });
}

export function addAlertCommands(program) {
  const alert = program
    .command("alert")
    .description("manage global alerts, which every organisation sees");

  alert
    .command("publish")
    .description("publish a global alert; severity 3 and 4 are also mailed")
    .requiredOption("--country <code>", "ISO 3166-1 alpha-2 code, such as KE")
    .requiredOption("--category <category>", "security or health")
    .requiredOption("--severity <1-4>", "1 low to 4 critical", Number)
    .requiredOption("--title <text>", "the headline")
    .requiredOption("--body <text>", "what is happening and what to do")
    .option("--title-fr <text>", "French version of an English --title")
    .option("--body-fr <text>", "French version of an English --body")
    .option("--expires <time>", "such as 2030-05-10T18:00:00Z (default: never)")
    .action(runPublish);

  alert
    .command("list")
    .description("list the current global alerts")
    .action(() =>
      runCommand(async ({ db, clock }) => ({
        items: await listGlobalAlerts(db, clock.now()),
      })),
    );

  alert
    .command("withdraw <id>")
    .description("withdraw a global alert")
    .action((id) => {
      parseOptions(idArgumentSchema, { id }, OPTION_BY_FIELD);
      return runCommand((core) => withdrawAlert(core, HOST, id));
    });

  alert
    .command("import <file...>")
    .description("import Common Alerting Protocol (CAP) 1.1 or 1.2 files")
    .option(...COUNTRY_OPTION)
    .action(runImport);

  addFeedCommands(
    alert
      .command("feed")
      .description("manage the Atom or RSS feeds of CAP that the server polls"),
  );
}
