/**
 * Draws a Console user's attention on any screen: a chime, a snackbar that opens
 * `path` and, when the app is out of sight, a notification.
 * @param {string} text the snackbar's
 * @param {import("~/platform/interface").LocalNotification} notification
 */
export function announceToStaff(services, text, notification) {
  const { platform, feedback, notifications, deepLinks, i18n } = services;
  platform.playChime();
  feedback.showMessage(text, {
    label: i18n.t("common.view"),
    onPress: () => deepLinks.setPendingPath(notification.path),
  });
  if (!platform.appState.isVisible()) notifications.show(notification);
}
