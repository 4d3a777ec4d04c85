import { DAY_MS } from "@portolan/rules/durations.js";
import { deleteExpiredThrottles } from "../http/rateLimits.js";
import { deleteDevicesUnusedSince } from "./deviceQueries.js";
import {
  invitationMail,
  passwordChangedMail,
  passwordResetMail,
} from "./passwordMails.js";
import { deleteExpiredPasswordCodes } from "./passwordQueries.js";
import { addPasswordRoutes } from "./passwordRoutes.js";
import { addAccountRoutes } from "./routes.js";

const DEVICE_RETENTION_MS = 365 * DAY_MS;

export function registerAccounts(context) {
  const { db, mail, sweeps } = context;
  addAccountRoutes(context);
  addPasswordRoutes(context);
  mail.addTemplate(invitationMail);
  mail.addTemplate(passwordResetMail);
  mail.addTemplate(passwordChangedMail);
  sweeps.add("hourly", (now) => deleteExpiredThrottles(db, now));
  sweeps.add("hourly", (now) => deleteExpiredPasswordCodes(db, now));
  sweeps.add("hourly", (now) =>
    deleteDevicesUnusedSince(db, new Date(now - DEVICE_RETENTION_MS)),
  );
}
