import { useRef } from "react";
import { useServices } from "./useServices";

/**
 * Returns `write(fields)`, which calls `sendRequest({id, ...fields})`. After a failure
 * the same `fields` keep their id, so a retry after a lost reply is stored once.
 */
export function useIdempotentWrite(sendRequest) {
  const { platform } = useServices();
  const pendingWrite = useRef(null);

  return async function write(fields) {
    const key = JSON.stringify(fields);
    if (pendingWrite.current?.key !== key) {
      pendingWrite.current = { key, id: platform.createId() };
    }
    const reply = await sendRequest({ id: pendingWrite.current.id, ...fields });
    pendingWrite.current = null;
    return reply;
  };
}
