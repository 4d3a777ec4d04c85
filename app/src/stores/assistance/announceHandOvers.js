/** Tells an operator, on any screen, of a case that a colleague hands to them. */
export function announceHandOvers({
  platform,
  socket,
  notifications,
  feedback,
  deepLinks,
  i18n,
}) {
  socket.onFrame("case.handover", ({ caseId, operatorName }) => {
    const path = `cases/${caseId}`;
    const text = i18n.t("assistance.handOver.received", { name: operatorName });
    platform.playChime();
    feedback.showMessage(text, {
      label: i18n.t("assistance.handOver.show"),
      onPress: () => deepLinks.setPendingPath(path),
    });
    if (platform.appState.isVisible()) return;
    notifications.show({
      id: `caseHandOver:${caseId}`,
      channel: "assistance",
      title: i18n.t("assistance.notification.newCase"),
      body: text,
      path,
    });
  });
}
