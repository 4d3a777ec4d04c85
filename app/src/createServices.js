import { EventEmitter } from "eventemitter3";
import pLimit from "p-limit";
import { createLocalDatabase } from "~/db/createLocalDatabase";
import { createUserStorage } from "~/db/createUserStorage";
import { createDocuments } from "~/documents/createDocuments";
import { createI18n } from "~/i18n/createI18n";
import { createApi } from "~/network/createApi";
import { createClock } from "~/network/createClock";
import { createHttp } from "~/network/createHttp";
import { createServerCache } from "~/network/createServerCache";
import { createSocket } from "~/network/createSocket";
import { pausePollingInBackground } from "~/network/pausePollingInBackground";
import { createNotifications } from "~/notifications/createNotifications";
import { createOutbox } from "~/outbox/createOutbox";
import { createPosition } from "~/position/createPosition";
import { createLifecycle } from "~/session/createLifecycle";
import { createProfile } from "~/session/createProfile";
import { createSession } from "~/session/createSession";
import { createAlerts } from "~/stores/createAlerts";
import { createAssistance } from "~/stores/createAssistance";
import { createDeepLinks } from "~/stores/createDeepLinks";
import { createEmergencyNumbers } from "~/stores/createEmergencyNumbers";
import { createFeedback } from "~/stores/createFeedback";
import { createPlaces } from "~/stores/createPlaces";
import { createReports } from "~/stores/createReports";
import { createRollCalls } from "~/stores/createRollCalls";
import { createSheets } from "~/stores/createSheets";
import { createTrips } from "~/stores/createTrips";
import { createWatchedSessions } from "~/stores/createWatchedSessions";
import { createTracker } from "~/tracking/createTracker";

// Each factory receives the services listed above it.
const FACTORIES = {
  clock: createClock,
  http: createHttp,
  session: createSession,
  database: createLocalDatabase,
  storage: createUserStorage,
  lifecycle: createLifecycle,
  api: createApi,
  socket: createSocket,
  serverCache: createServerCache,
  i18n: createI18n,
  profile: createProfile,
  notifications: createNotifications,
  position: createPosition,
  outbox: createOutbox,
  tracker: createTracker,
  documents: createDocuments,
  feedback: createFeedback,
  deepLinks: createDeepLinks,
  assistance: createAssistance,
  reports: createReports,
  alerts: createAlerts,
  trips: createTrips,
  sheets: createSheets,
  emergencyNumbers: createEmergencyNumbers,
  places: createPlaces,
  rollCalls: createRollCalls,
  watchedSessions: createWatchedSessions,
};

/** Builds every service once, then starts loading the stored session. */
export function createServices(platform) {
  const services = {
    platform,
    events: new EventEmitter(),
    /** Runs one system permission prompt at a time. */
    runPermissionPrompt: pLimit(1),
  };
  for (const [name, createService] of Object.entries(FACTORIES)) {
    services[name] = createService(services);
  }
  pausePollingInBackground(services);
  services.lifecycle.start();
  return services;
}
