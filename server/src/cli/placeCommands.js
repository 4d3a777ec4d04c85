import {
  countrySchema,
  createTextSchema,
  dateSchema,
} from "@portolan/rules/fields.js";
import { MAX_PLACE_TEXT_LENGTH, PLACE_TYPES } from "@portolan/rules/places.js";
import * as z from "zod";
import { importPlaces } from "../places/import/importPlaces.js";
import { removeImportedPlaces } from "../places/import/removeImportedPlaces.js";
import { parseOptions } from "./parseOptions.js";
import { runCommand } from "./runCommand.js";

const optionsSchema = z
  .object({
    type: z.string().toLowerCase().pipe(z.enum(PLACE_TYPES)),
    source: createTextSchema(MAX_PLACE_TEXT_LENGTH),
    date: dateSchema,
    country: countrySchema,
  })
  .partial();

export function addPlaceCommands(program) {
  const places = program
    .command("places")
    .description("manage the places that every organisation sees on the map");

  places
    .command("import")
    .description("import hospitals, embassies, airports and police stations")
    .argument("<file>", "an .osm.pbf, .geojson or .csv file")
    .option(
      "--type <type>",
      `for records that do not state theirs: ${PLACE_TYPES.join(", ")}`,
    )
    .option("--source <name>", "the credit that the app shows with each place")
    .option("--date <YYYY-MM-DD>", "for records that carry no date")
    .action((filePath, rawOptions) => {
      const options = {
        ...parseOptions(optionsSchema, rawOptions),
        reportProgress: (message) => console.error(message),
      };
      return runCommand((core) => importPlaces(core, filePath, options));
    });

  places
    .command("remove")
    .description("remove the places that were imported from one source")
    .requiredOption("--source <name>", "the source, as the app shows it")
    .option("--country <code>", "only in this country, such as KE")
    .action((rawOptions) => {
      const options = parseOptions(optionsSchema, rawOptions);
      return runCommand((core) => removeImportedPlaces(core, options));
    });
}
