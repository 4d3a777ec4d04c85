import { announceHandOvers } from "./assistance/announceHandOvers";
import { createCaseCache } from "./assistance/createCaseCache";
import { createMessageSender } from "./assistance/createMessageSender";
import { createUnreadNotifier } from "./assistance/createUnreadNotifier";
import { monitorQueue } from "./assistance/monitorQueue";

/** Cases, for both sides: their cache, the traveller's messages, and notifications. */
export function createAssistance(services) {
  const { notifyOfUnread, setFocusedCase } = createUnreadNotifier(services);
  monitorQueue(services);
  announceHandOvers(services);
  return {
    ...createCaseCache(services, notifyOfUnread),
    ...createMessageSender(services),
    setFocusedCase,
  };
}
