import { ApiError } from "../http/ApiError.js";

/** Throws 403 `not_in_plan` unless the user's plan has `feature`. */
export function requireFeature(user, feature) {
  if (!user.features[feature]) {
    throw new ApiError("not_in_plan", `features.${feature} is off`);
  }
}
