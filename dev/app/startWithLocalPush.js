import { start } from "~/start";

/**
 * Starts the app with a PushGateway that needs no vendor. `alert.new` frames have
 * the audience of pushes, so it emits one message for each while the app is open.
 */
export function startWithLocalPush(platform, Frame) {
  const listeners = [];

  /** @type {import("~/platform/interface").PushGateway} */
  const pushGateway = {
    async register() {
      const { status } = await platform.notifier.getPermission();
      return status === "denied" ? null : "local-push-token";
    },
    onMessage: (listener) => listeners.push(listener),
  };

  const services = start({ ...platform, pushGateway }, Frame);
  services.socket.onFrame("alert.new", ({ id: alertId, country, severity }) => {
    for (const listener of listeners) listener({ alertId, country, severity });
  });
  return services;
}
