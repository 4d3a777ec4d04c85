/** Lets `tx` wait five minutes between two statements, instead of the pool's 30 seconds. */
export const extendIdleTimeout = (tx) =>
  tx.query("SET LOCAL idle_in_transaction_session_timeout = '5min'");
