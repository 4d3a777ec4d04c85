import { addBulkMemberRoutes } from "./bulkRoutes.js";
import { addExportRoute } from "./exportRoute.js";
import { addMemberRoutes } from "./routes.js";

export function registerMembers(context) {
  addMemberRoutes(context);
  addBulkMemberRoutes(context);
  addExportRoute(context);
}
