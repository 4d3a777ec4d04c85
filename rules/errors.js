/** The API's error codes, with their HTTP status. */
export const STATUS_BY_ERROR_CODE = {
  invalid: 400,
  unauthenticated: 401,
  not_in_plan: 403,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
};

/** Set on every reply of the API, so that a client can tell it from a captive portal's. */
export const API_REPLY_HEADER = "Portolan-Api";
