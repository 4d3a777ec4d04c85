/** What the app keeps in sessionStorage once `member` has signed in. */
export async function createSessionEntries(member) {
  const { body: user } = await member.get("/me");
  return {
    session: { user, expiredUser: null },
    tokens: { token: member.getToken(), refreshToken: member.refreshToken },
  };
}

/** Runs in the page. It seeds a tab once, so that a reload keeps the app's own changes. */
export function seedSessionStorage(entries) {
  if (!location.protocol.startsWith("http") || sessionStorage.length > 0)
    return;
  for (const [key, value] of Object.entries(entries)) {
    sessionStorage.setItem(key, JSON.stringify(value));
  }
}
