import pLimit from "p-limit";
import { createSignedOutError } from "~/network/RequestError";

const UNSAVED_LOCALE_KEY = "unsavedLocale";

/** Keeps the signed-in user's record, and the app's language, in step with the server. */
export function createProfile({ session, api, socket, storage, i18n, events }) {
  /** Saves `changes` with PATCH /me. */
  const update = async (changes) =>
    session.updateUser(await api.patch("/me", changes));

  function applyLanguage() {
    const locale = storage.get(UNSAVED_LOCALE_KEY) ?? session.getUser().locale;
    if (locale !== i18n.language) i18n.changeLanguage(locale);
  }

  async function synchronize() {
    const locale = storage.get(UNSAVED_LOCALE_KEY);
    try {
      if (locale) await update({ locale });
      else await session.updateUser(await api.get("/me"));
    } catch {
      // The socket's next failure or opening tries again.
      return;
    }
    if (locale && storage.get(UNSAVED_LOCALE_KEY) === locale) {
      storage.remove(UNSAVED_LOCALE_KEY);
    }
  }

  socket.onFrame("user.update", session.updateUser);
  events.on("signedIn", applyLanguage);
  events.on("userChanged", applyLanguage);
  events.on("socketOpened", synchronize);
  // A refused handshake looks like any other failure; HTTP tells a 401 apart.
  events.on("socketFailed", synchronize);

  // Each request replaces the whole list, so it must start from the previous reply.
  const runQueued = pLimit(1);

  function updateFollowedCountries(getCountries) {
    const userId = session.getUser().id;
    return runQueued(() => {
      if (!session.isCurrentUser(userId)) throw createSignedOutError();
      const { followedCountries } = session.getUser();
      return update({ followedCountries: getCountries(followedCountries) });
    });
  }

  return {
    update,
    followCountries: (countries) =>
      updateFollowedCountries((followed) => [...followed, ...countries]),
    unfollowCountry: (country) =>
      updateFollowedCountries((followed) =>
        followed.filter((code) => code !== country),
      ),
    /** Applies at once, offline too, and is saved to the account when possible. */
    setLanguage(locale) {
      storage.set(UNSAVED_LOCALE_KEY, locale);
      applyLanguage();
      synchronize();
    },
  };
}
