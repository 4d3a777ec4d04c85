import { isAlertCurrent } from "@portolan/rules/alerts.js";
import { EMPTY_INBOX, INBOX_KEY } from "~/stores/alerts/createAlertInbox";
import { isAlertUnread, READ_MARKS_KEY } from "~/stores/alerts/readMarks";
import { useNow } from "./useNow";
import { useStoredValue } from "./useStoredValue";

/** The countries that the user follows or visits today, and their unread alerts. */
export function useAlertInbox() {
  const [{ countries, items }] = useStoredValue(INBOX_KEY, EMPTY_INBOX);
  const [readMarks] = useStoredValue(READ_MARKS_KEY);
  const now = useNow();
  const unreadItems = items.filter(
    (item) => isAlertCurrent(item, now) && isAlertUnread(item, readMarks),
  );
  return { countries, unreadItems };
}

export const useUnreadAlertCount = () => useAlertInbox().unreadItems.length;
