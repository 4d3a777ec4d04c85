import { MINUTE_MS } from "@portolan/rules/durations.js";
import { jwtDecode } from "jwt-decode";
import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";
import { toJsonStore } from "~/db/toJsonStore";
import { createSignedOutError } from "~/network/RequestError";
import { createLogoutQueue } from "./createLogoutQueue";

const SESSION_KEY = "session";
const TOKENS_KEY = "tokens";
const RENEWAL_MARGIN_MS = MINUTE_MS;

/**
 * Who is signed in, and their tokens.
 *
 * The user is stored apart from the keychain. So a keychain that throws signs
 * nobody out, and tokens that outlive a reinstall on iOS sign nobody in.
 */
export function createSession({ platform, http, clock }) {
  /** `expiredUser` is the user whose session a 401 ended, until the next sign-in. */
  const store = createStore(() => ({
    isLoaded: false,
    user: null,
    expiredUser: null,
  }));
  const preferences = toJsonStore(platform.preferences);
  const keychain = toJsonStore(platform.keychain);
  const logoutQueue = createLogoutQueue({ platform, http });
  const runTransition = pLimit(1);
  const endHandlers = [];
  let tokens = null;
  let renewal = null;

  const getUser = () => store.getState().user;
  const isCurrentUser = (userId) => Boolean(userId) && getUser()?.id === userId;

  function saveState(user, expiredUser = null) {
    store.setState({ user, expiredUser });
    return preferences.write(SESSION_KEY, { user, expiredUser });
  }

  async function load() {
    const saved = await preferences.read(SESSION_KEY);
    if (!saved) await keychain.remove(TOKENS_KEY).catch(console.warn);
    store.setState({ ...saved, isLoaded: true });
  }

  /** Starts a session from the server's `{token, refreshToken, user}`. */
  const begin = ({ token, refreshToken, user }) =>
    runTransition(async () => {
      await keychain.write(TOKENS_KEY, { token, refreshToken });
      tokens = { token, refreshToken };
      await saveState(user);
    });

  async function queueLogout() {
    tokens ??= await keychain.read(TOKENS_KEY);
    if (tokens) await logoutQueue.add(tokens.refreshToken);
  }

  const end = (userId, reason) =>
    runTransition(async () => {
      if (!isCurrentUser(userId)) return;
      const user = getUser();
      for (const handler of endHandlers) {
        await handler({ user, reason }).catch(console.warn);
      }
      // The handlers have closed the user's storage, so no later step may stop on an error.
      if (reason === "signOut") await queueLogout().catch(console.warn);
      tokens = null;
      renewal = null;
      const expiredUser = reason === "expired" ? user : null;
      await saveState(null, expiredUser).catch(console.warn);
      await keychain.remove(TOKENS_KEY).catch(console.warn);
    });

  const expire = (userId) => end(userId, "expired");

  async function updateUser(user) {
    const isChanged = JSON.stringify(user) !== JSON.stringify(getUser());
    if (isCurrentUser(user.id) && isChanged) await saveState(user);
  }

  async function readTokens(userId) {
    if (!isCurrentUser(userId)) throw createSignedOutError();
    const current = tokens ?? (await keychain.read(TOKENS_KEY));
    // After a failed write of the session, the keychain can hold nothing or a later user's tokens.
    const isOwn = current !== null && jwtDecode(current.token).sub === userId;
    if (!isOwn) await expire(userId);
    if (!isOwn || !isCurrentUser(userId)) throw createSignedOutError();
    tokens ??= current;
    return tokens;
  }

  async function requestRenewal(userId, refreshToken) {
    const isCurrentSession = () => tokens?.refreshToken === refreshToken;
    const { token, user } = await http
      .send("POST", "/auth/refresh", { body: { refreshToken } })
      .catch(async (error) => {
        if (error.status === 401 && isCurrentSession()) await expire(userId);
        throw error;
      });
    if (!isCurrentSession()) throw createSignedOutError();
    tokens = { token, refreshToken };
    // The refresh token is unchanged, so a failed write only costs a renewal.
    await keychain.write(TOKENS_KEY, tokens).catch(console.warn);
    await updateUser(user);
    return token;
  }

  /** Gets a new access token. Concurrent callers share one request. */
  async function renewToken(userId) {
    const { refreshToken } = await readTokens(userId);
    renewal ??= requestRenewal(userId, refreshToken).finally(() => {
      renewal = null;
    });
    return renewal;
  }

  /** Returns an unexpired access token, or throws when `userId` is not signed in. */
  async function getToken(userId) {
    const { token } = await readTokens(userId);
    const remainingMs = jwtDecode(token).exp * 1000 - clock.now();
    return remainingMs > RENEWAL_MARGIN_MS ? token : renewToken(userId);
  }

  return {
    store,
    load,
    getUser,
    isCurrentUser,
    updateUser,
    getToken,
    renewToken,
    begin,
    expire,
    deliverLogouts: logoutQueue.deliver,

    async signIn({ email, password }) {
      const body = { email, password, deviceKind: platform.deviceKind };
      await begin(await http.send("POST", "/auth/login", { body }));
    },

    /** Works offline: the server is told when it can be reached. */
    async signOut() {
      await end(getUser()?.id, "signOut");
      logoutQueue.deliver();
    },

    /**
     * Registers `async handler({user, reason})`, awaited before a session ends.
     * `reason` is "signOut" or "expired". A handler must not wait for the network.
     */
    addEndHandler: (handler) => endHandlers.push(handler),
  };
}
