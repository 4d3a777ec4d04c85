import { OWN_ROLL_CALLS_QUERY } from "~/stores/rollCalls/rollCallQueries";
import { useApiQuery } from "./useApiQuery";
import { useOutboxItems } from "./useOutboxItems";

function applyQueuedAnswer(rollCall, outboxItems) {
  const queuedItem = outboxItems
    .filter((item) => item.targetId === rollCall.id && item.status === "queued")
    .at(-1);
  const status = queuedItem?.payload.status ?? rollCall.status;
  return { ...rollCall, status, isUnsent: status !== rollCall.status };
}

/**
 * The traveller's open roll calls. `isUnsent` marks a status that is still in the outbox.
 * @returns {{rollCalls: object[], query: object}}
 */
export function useOwnRollCalls() {
  const query = useApiQuery(OWN_ROLL_CALLS_QUERY);
  const outboxItems = useOutboxItems("rollCallAnswer");
  const rollCalls = (query.data?.items ?? []).map((rollCall) =>
    applyQueuedAnswer(rollCall, outboxItems),
  );
  return { rollCalls, query };
}

export const useUnansweredRollCallCount = () =>
  useOwnRollCalls().rollCalls.filter(({ status }) => status === "waiting")
    .length;
