import pLimit from "p-limit";
import { toJsonStore } from "~/db/toJsonStore";

const KEY = "pendingLogouts";

/** Keeps the refresh tokens of ended sessions, solely to revoke them once online. */
export function createLogoutQueue({ platform, http }) {
  const keychain = toJsonStore(platform.keychain);
  const runUpdate = pLimit(1);
  const runDelivery = pLimit(1);

  const readTokens = async () => (await keychain.read(KEY)) ?? [];
  const updateTokens = (update) =>
    runUpdate(async () => keychain.write(KEY, update(await readTokens())));

  async function revokeToken(refreshToken) {
    try {
      const { token } = await http.send("POST", "/auth/refresh", {
        body: { refreshToken },
      });
      await http.send("POST", "/auth/logout", { token });
    } catch (error) {
      if (error.status !== 401) throw error;
    }
    await updateTokens((tokens) => tokens.filter((it) => it !== refreshToken));
  }

  async function revokeAllTokens() {
    for (const refreshToken of await readTokens())
      await revokeToken(refreshToken);
  }

  return {
    add: (refreshToken) => updateTokens((tokens) => [...tokens, refreshToken]),
    /** Never rejects: a token that could not be revoked stays for the next call. */
    deliver: () => runDelivery(revokeAllTokens).catch(() => {}),
  };
}
