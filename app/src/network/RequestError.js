/** A request that failed, or that the server refused. */
export class RequestError extends Error {
  name = "RequestError";

  /**
   * @param {object} error the API's `error` object. The code "unreachable" means
   *   that no reply of ours arrived: no network, a timeout, a captive portal.
   * @param {number|null} [status] null when unreachable
   */
  constructor({ code, message, ...details }, status = null) {
    super(message);
    this.code = code;
    this.status = status;
    this.details = details;
  }
}

/** The error of a request whose user is no longer the one signed in. */
export const createSignedOutError = () =>
  new RequestError(
    { code: "unauthenticated", message: "The request's user is not signed in" },
    401,
  );
