function getHelpOutcome({ caseId, notifiedWatcherCount }) {
  if (notifiedWatcherCount > 0) return caseId ? "bothNotified" : "teamNotified";
  return caseId ? "assistanceNotified" : "nobodyNotified";
}

function getOutcome(rollCall) {
  const { status, source, isUnsent } = rollCall;
  if (status === "need_help")
    return isUnsent ? "helpUnsent" : getHelpOutcome(rollCall);
  if (isUnsent) return "unsent";
  return source === "watcher" ? "marked" : "received";
}

/** Says what the traveller's answer is and who has it, as props of a Notice. */
export function describeAnswer(rollCall, t) {
  const outcome = getOutcome(rollCall);
  const isDelivered = !rollCall.isUnsent && outcome !== "nobodyNotified";
  const answer = t(`rollCalls.answers.${rollCall.status}`);
  return {
    tone: isDelivered ? "success" : "warning",
    title: t("rollCalls.prompt.yourAnswer", { answer }),
    message: t(`rollCalls.outcomes.${outcome}`),
  };
}
