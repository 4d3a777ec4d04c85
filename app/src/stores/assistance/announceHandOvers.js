import { announceToStaff } from "../announceToStaff";

/** Tells an operator, on any screen, of a case that a colleague hands to them. */
export function announceHandOvers(services) {
  const { socket, i18n } = services;
  socket.onFrame("case.handover", ({ caseId, operatorName }) => {
    const text = i18n.t("assistance.handOver.received", { name: operatorName });
    announceToStaff(services, text, {
      id: `caseHandOver:${caseId}`,
      channel: "assistance",
      title: i18n.t("assistance.notification.newCase"),
      body: text,
      path: `cases/${caseId}`,
    });
  });
}
