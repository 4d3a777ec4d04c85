import alerts from "./alerts.json";
import assistance from "./assistance.json";
import common from "./common.json";
import documents from "./documents.json";
import home from "./home.json";
import liveMap from "./liveMap.json";
import map from "./map.json";
import members from "./members.json";
import organisation from "./organisation.json";
import outbox from "./outbox.json";
import passwords from "./passwords.json";
import places from "./places.json";
import reports from "./reports.json";
import rollCalls from "./rollCalls.json";
import settings from "./settings.json";
import sheets from "./sheets.json";
import signIn from "./signIn.json";
import tracking from "./tracking.json";
import trips from "./trips.json";

export const en = {
  alerts,
  assistance,
  common,
  documents,
  home,
  liveMap,
  map,
  members,
  organisation,
  outbox,
  passwords,
  places,
  reports,
  rollCalls,
  settings,
  sheets,
  signIn,
  tracking,
  trips,
};
