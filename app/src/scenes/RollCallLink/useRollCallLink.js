import { useApiQuery } from "~/hooks/useApiQuery";
import { useIdempotentWrite } from "~/hooks/useIdempotentWrite";
import { usePosition } from "~/hooks/usePosition";
import { useServices } from "~/hooks/useServices";

/** Reads and answers the roll call of a mail's `token`, whoever is signed in. */
export function useRollCallLink(token) {
  const { http, serverCache } = useServices();
  const { position: knownPosition } = usePosition();
  const queryKey = ["rollCallLink", token];
  const query = useApiQuery({
    queryKey,
    queryFn: ({ signal }) =>
      http.send("GET", "/roll-call-link", { params: { token }, signal }),
  });
  const postAnswer = useIdempotentWrite((body) =>
    http.send("POST", "/roll-call-link/answers", { body }),
  );

  /** `position` is sent with `need_help` only. */
  async function sendAnswer(status, position = knownPosition) {
    const { rollCall } = await postAnswer({
      token,
      status,
      ...(status === "need_help" && position),
    });
    await serverCache.queryClient.cancelQueries({ queryKey });
    serverCache.queryClient.setQueryData(queryKey, (link) => ({
      ...link,
      rollCall,
    }));
  }

  return { query, sendAnswer };
}
