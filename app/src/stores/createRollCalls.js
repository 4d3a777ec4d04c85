import { createOwnRollCalls } from "./rollCalls/createOwnRollCalls";
import { monitorRollCalls } from "./rollCalls/monitorRollCalls";

/** Roll calls, for the watchers who run them and the travellers who answer. */
export function createRollCalls(services) {
  monitorRollCalls(services);
  return createOwnRollCalls(services);
}
