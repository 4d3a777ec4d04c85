import { createSignedOutError } from "./RequestError";

/** Requests on behalf of the signed-in user. */
export function createApi({ http, session }) {
  async function sendWithRenewal(send, ownerId) {
    try {
      return await send(await session.getToken(ownerId));
    } catch (error) {
      if (error.status !== 401) throw error;
    }
    const renewedToken = await session.renewToken(ownerId);
    try {
      return await send(renewedToken);
    } catch (error) {
      if (error.status === 401) await session.expire(ownerId);
      throw error;
    }
  }

  /**
   * Sends a request as `options.ownerId` (by default, whoever is signed in now).
   * It fails with a 401 when that user signs out before it leaves or returns.
   * @param {import("./createHttp").RequestOptions & {ownerId?: string}} [options]
   * @throws {import("./RequestError").RequestError}
   */
  async function request(method, path, options = {}) {
    const ownerId = options.ownerId ?? session.getUser()?.id;
    const data = await sendWithRenewal(
      (token) => http.send(method, path, { ...options, token }),
      ownerId,
    );
    if (!session.isCurrentUser(ownerId)) throw createSignedOutError();
    return data;
  }

  const bindWrite = (method) => (path, body, options) =>
    request(method, path, { ...options, body });

  return {
    request,
    get: (path, options) => request("GET", path, options),
    post: bindWrite("POST"),
    put: bindWrite("PUT"),
    patch: bindWrite("PATCH"),
    delete: bindWrite("DELETE"),
  };
}
