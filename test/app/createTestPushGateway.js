/**
 * A PushGateway stand-in. `push` delivers a message and resolves once it is handled.
 * @param {string|null} token what registration gives; null is a refusal
 */
export function createTestPushGateway(token = "test-push-token") {
  let listener;
  return {
    register: async () => token,
    onMessage(callback) {
      listener = callback;
    },
    push: ({ id: alertId, country, severity }) =>
      listener({ alertId, country, severity }),
  };
}
