import { deleteExpiredThrottles } from "../http/rateLimits.js";
import { addAccountRoutes } from "./routes.js";

export function registerAccounts(context) {
  const { db, sweeps } = context;
  addAccountRoutes(context);
  sweeps.add("hourly", (now) => deleteExpiredThrottles(db, now));
}
