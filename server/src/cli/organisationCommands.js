import { organisationSchema } from "@portolan/rules/accounts.js";
import { insertOrganisation } from "../accounts/queries.js";
import { parseInput } from "../http/parseInput.js";
import { runCommand } from "./runCommand.js";

export function addOrganisationCommands(program) {
  program
    .command("org")
    .description("manage organisations")
    .command("create")
    .description("create an organisation")
    .requiredOption("--name <name>", "the company's name")
    .requiredOption("--phone <number>", "its assistance number, with +")
    .action(({ name, phone }) => {
      const organisation = parseInput(organisationSchema, {
        name,
        assistancePhone: phone,
      });
      return runCommand(({ db }) => insertOrganisation(db, organisation));
    });
}
