import { useTranslation } from "react-i18next";
import { useServices } from "~/hooks/useServices";

/**
 * Returns `post(action, body)` for `POST /cases/:id/<action>`. On a conflict it says
 * what happened in the meantime and resolves to null; other failures are thrown.
 */
export function useCaseRequest(caseId) {
  const { t } = useTranslation();
  const { api, assistance, feedback } = useServices();

  return async function postToCase(action, body = {}) {
    try {
      return await api.post(`/cases/${caseId}/${action}`, body);
    } catch (error) {
      if (error.code !== "conflict") throw error;
      const { reason, assigneeName } = error.details;
      feedback.showMessage(
        t(`assistance.conflicts.${reason}`, { name: assigneeName }),
      );
      return null;
    } finally {
      // The socket may be down, and a failed request may have been applied.
      assistance.refreshConversation(caseId);
    }
  };
}
