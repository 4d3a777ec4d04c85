import { registerRootComponent } from "expo";
import { Fragment } from "react";
import { App } from "~/App";
import { createServices } from "~/createServices";

/**
 * Starts the app. Services, and with them the background tasks, exist as soon as
 * this returns, whether or not the system goes on to mount a screen.
 * @param {import("~/platform/interface").Platform} platform
 * @param {import("react").ComponentType} [Frame] wraps the whole app
 * @returns the services
 */
export function start(platform, Frame = Fragment) {
  const services = createServices(platform);
  registerRootComponent(function Root() {
    return <App services={services} Frame={Frame} />;
  });
  return services;
}
