import { createInterface } from "node:readline";
import { LOCALES, ROLES } from "@portolan/rules/accounts.js";
import { idSchema } from "@portolan/rules/fields.js";
import {
  newMemberSchema,
  passwordSchema,
} from "@portolan/rules/schemas/accounts.js";
import { hashPassword } from "../accounts/secrets.js";
import { requireFound } from "../http/ApiError.js";
import { addMember } from "../members/invitations.js";
import { findOrganisation } from "../organisations/queries.js";
import { parseOptions } from "./parseOptions.js";
import { runCommand } from "./runCommand.js";

const optionsSchema = newMemberSchema.extend({
  org: idSchema,
  password: passwordSchema.optional(),
});

const OPTION_BY_FIELD = {
  displayName: "--name",
  locale: "--language",
  password: "--password-stdin",
};

async function readFirstLine(input) {
  for await (const line of createInterface({ input })) {
    // An open stdin would keep the process running.
    input.destroy();
    return line;
  }
  return "";
}

async function runAddCommand({ name, language, passwordStdin, ...options }) {
  const input = {
    ...options,
    displayName: name,
    locale: language,
    password: passwordStdin ? await readFirstLine(process.stdin) : undefined,
  };
  const { org, password, ...newMember } = parseOptions(
    optionsSchema,
    input,
    OPTION_BY_FIELD,
  );
  const passwordHash = password && (await hashPassword(password));

  await runCommand(async (core) => {
    requireFound(await findOrganisation(core.db, org), `Organisation ${org}`);
    const actor = { id: null, orgId: org };
    return addMember(core, actor, { ...newMember, passwordHash });
  });
  if (!password) console.error("Invitation queued: a running server sends it.");
}

export function addMemberCommands(program) {
  program
    .command("member")
    .description("manage members")
    .command("add")
    .description("add a member and mail an invitation")
    .requiredOption("--org <id>", 'the id from "org create" or "org list"')
    .requiredOption("--email <address>", "their email address")
    .requiredOption("--name <name>", "their full name")
    .requiredOption("--role <role>", ROLES.join(", "))
    .option("--language <code>", LOCALES.join(" or "), "en")
    .option("--password-stdin", "read one line as the password; mail nothing")
    .action(runAddCommand);
}
