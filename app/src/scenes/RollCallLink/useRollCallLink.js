import { useApiQuery } from "~/hooks/useApiQuery";
import { usePosition } from "~/hooks/usePosition";
import { useServices } from "~/hooks/useServices";

/** Reads and answers the roll call of a mail's `token`, whoever is signed in. */
export function useRollCallLink(token) {
  const { http, platform, serverCache } = useServices();
  const { position: knownPosition } = usePosition();
  const queryKey = ["rollCallLink", token];
  const query = useApiQuery({
    queryKey,
    queryFn: ({ signal }) =>
      http.send("GET", "/roll-call-link", { params: { token }, signal }),
  });

  /** `position` is sent with `need_help` only. */
  async function sendAnswer(status, position = knownPosition) {
    const body = {
      token,
      id: platform.createId(),
      status,
      ...(status === "need_help" && position),
    };
    const { rollCall } = await http.send("POST", "/roll-call-link/answers", {
      body,
    });
    await serverCache.queryClient.cancelQueries({ queryKey });
    serverCache.queryClient.setQueryData(queryKey, (link) => ({
      ...link,
      rollCall,
    }));
  }

  return { query, sendAnswer };
}
