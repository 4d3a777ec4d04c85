import { useTranslation } from "react-i18next";
import { useAction } from "./useAction";
import { useServices } from "./useServices";

/** The "Send now" action, which says so when the server still cannot be reached. */
export function useSendNow() {
  const { t } = useTranslation();
  const { outbox, http, feedback } = useServices();
  return useAction(async () => {
    await outbox.sendNow();
    await outbox.drain();
    const { isOnline } = http.store.getState();
    if (!isOnline) feedback.showMessage(t("outbox.stillOffline"));
  });
}
