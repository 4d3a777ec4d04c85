const PATH_BY_ROLE = { traveller: "conversation", operator: "cases" };

/** Tells the traveller, or the assigned operator, of messages that they are not looking at. */
export function createUnreadNotifier({
  platform,
  session,
  storage,
  notifications,
  i18n,
}) {
  let focusedCaseId = null;

  async function notifyOfUnread(assistCase) {
    const { id, assignedTo, readSequence, unreadCount, traveller } = assistCase;
    const { id: userId, role } = session.getUser();
    const key = `caseNotification:${id}`;

    if (unreadCount[role] === 0) {
      if (!storage.get(key)) return;
      await storage.remove(key);
      await notifications.dismiss(key);
      return;
    }

    // Stored, so that a restart or a background check does not notify again.
    const unreadRange = `${readSequence[role]}+${unreadCount[role]}`;
    const isRecipient = role === "traveller" || assignedTo === userId;
    const isOnScreen = id === focusedCaseId && platform.appState.isVisible();
    if (!isRecipient || isOnScreen || storage.get(key) === unreadRange) return;

    await storage.set(key, unreadRange);
    if (role === "operator") platform.playChime();
    // It can show on a locked screen, so it holds no message text.
    await notifications.show({
      id: key,
      channel: "assistance",
      title: i18n.t(`assistance.notification.${role}`, {
        name: traveller.displayName,
      }),
      body: i18n.t("assistance.unread", { count: unreadCount[role] }),
      path: `${PATH_BY_ROLE[role]}/${id}`,
    });
  }

  return {
    notifyOfUnread,
    /** @param {string|null} caseId the conversation in front of the user */
    setFocusedCase(caseId) {
      focusedCaseId = caseId;
    },
  };
}
