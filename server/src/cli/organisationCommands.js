import { organisationSchema } from "@portolan/rules/schemas/accounts.js";
import {
  insertOrganisation,
  listOrganisations,
} from "../organisations/queries.js";
import { parseOptions } from "./parseOptions.js";
import { runCommand } from "./runCommand.js";

export function addOrganisationCommands(program) {
  const orgCommand = program.command("org").description("manage organisations");

  orgCommand
    .command("list")
    .description("list the organisations and their ids")
    .action(() =>
      runCommand(async ({ db }) => ({ items: await listOrganisations(db) })),
    );

  orgCommand
    .command("create")
    .description("create an organisation")
    .requiredOption("--name <name>", "the company's name")
    .requiredOption("--phone <number>", "its assistance number, with +")
    .action(({ name, phone }) => {
      const organisation = parseOptions(
        organisationSchema,
        { name, assistancePhone: phone },
        { assistancePhone: "--phone" },
      );
      return runCommand(({ db }) => insertOrganisation(db, organisation));
    });
}
