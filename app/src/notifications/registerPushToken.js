/** Keeps the account's `pushToken` equal to the one from the platform's PushGateway. */
export function registerPushToken({ platform, session, profile, events }) {
  let registration;

  async function saveToken() {
    const pushToken = await registration;
    const user = session.getUser();
    // A refusal on this device must not erase the token of another.
    if (!pushToken || !user || user.pushToken === pushToken) return;
    // The socket's next opening tries again.
    await profile.update({ pushToken }).catch(() => {});
  }

  events.on("signedIn", () => {
    registration = platform.pushGateway.register().catch(console.warn);
    saveToken();
  });
  events.on("socketOpened", saveToken);
}
