import { deleteExpiredThrottles } from "../http/rateLimits.js";
import {
  invitationMail,
  passwordChangedMail,
  passwordResetMail,
} from "./passwordMails.js";
import { deleteExpiredPasswordCodes } from "./passwordQueries.js";
import { addPasswordRoutes } from "./passwordRoutes.js";
import { addAccountRoutes } from "./routes.js";

export function registerAccounts(context) {
  const { db, mail, sweeps } = context;
  addAccountRoutes(context);
  addPasswordRoutes(context);
  mail.addTemplate(invitationMail);
  mail.addTemplate(passwordResetMail);
  mail.addTemplate(passwordChangedMail);
  sweeps.add("hourly", (now) => deleteExpiredThrottles(db, now));
  sweeps.add("hourly", (now) => deleteExpiredPasswordCodes(db, now));
}
