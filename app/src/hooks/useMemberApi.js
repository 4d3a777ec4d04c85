import { MINUTE_MS } from "@portolan/rules/durations.js";
import {
  ADMINISTRATION_KEY,
  getMemberQuery,
} from "~/stores/administrationQueries";
import { useServices } from "./useServices";

const BULK_OPTIONS = { timeoutMs: 3 * MINUTE_MS };

/** An admin's writes to members. Each refreshes the lists and the log. */
export function useMemberApi() {
  const { api, serverCache } = useServices();

  function refreshQueries(reply) {
    serverCache.refresh(ADMINISTRATION_KEY);
    return reply;
  }

  const postFile = (bytes, params) =>
    api.post("/members/import", bytes, {
      ...BULK_OPTIONS,
      contentType: "text/csv",
      params,
    });

  return {
    inviteMember: (member) => api.post("/members", member).then(refreshQueries),

    async changeMember(id, changes) {
      const member = await api.patch(`/members/${id}`, changes);
      serverCache.queryClient.setQueryData(
        getMemberQuery(id).queryKey,
        (cached) => cached && { ...cached, ...member },
      );
      return refreshQueries(member);
    },

    signOutMember: (id) =>
      api.post(`/members/${id}/sign-out`).then(refreshQueries),

    eraseMember: (id) => api.delete(`/members/${id}`).then(refreshQueries),

    changeFeatures: (selection, features) =>
      api
        .patch("/members", { ...selection, features }, BULK_OPTIONS)
        .then(refreshQueries),

    resendInvitations: (selection) =>
      api
        .post("/members/invitations", selection, BULK_OPTIONS)
        .then(refreshQueries),

    previewFile: (bytes) => postFile(bytes, { dryRun: true }),

    importFile: (bytes) => postFile(bytes).then(refreshQueries),
  };
}
