import { Command } from "commander";
import { addAlertCommands } from "./alertCommands.js";
import { addMemberCommands } from "./memberCommands.js";
import { addOrganisationCommands } from "./organisationCommands.js";
import { addPlaceCommands } from "./placeCommands.js";

// npm runs scripts from the project root; file arguments are the caller's.
process.chdir(process.env.INIT_CWD ?? ".");

const program = new Command("npm run admin --").description(
  "Portolan host commands. Each needs DATABASE_URL and prints one JSON object.",
);
addOrganisationCommands(program);
addMemberCommands(program);
addAlertCommands(program);
addPlaceCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
