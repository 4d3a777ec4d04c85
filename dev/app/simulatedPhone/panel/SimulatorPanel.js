import { formatCoordinates } from "@portolan/rules/geometry.js";
import { useStore } from "zustand";
import { Text } from "~/components/Text";
import { phoneStore } from "../phoneStore";
import { Choice, Section, Toggle } from "./controls";
import { moveToPlace, PLACE_NAMES } from "./driving";
import { NotificationList, OpenedUrlList } from "./outputs";

const BATTERY_LEVELS = [100, 62, 21, 15, 5];

function Coordinates() {
  const position = useStore(phoneStore, (state) => state.position);
  return (
    <Text variant="caption">
      {position ? formatCoordinates(position) : "No GPS signal"}
    </Text>
  );
}

/** The simulated phone's controls, and what the app has shown or handed over. */
export function SimulatorPanel() {
  return (
    <>
      <Section title="Place">
        <Choice
          label="Place"
          field="placeName"
          options={PLACE_NAMES.map((name) => [name, name])}
          onChange={(name) => moveToPlace(phoneStore, name)}
        />
        <Toggle label="Drive a route" field="isDriving" />
        <Coordinates />
      </Section>
      <Section title="Battery and network">
        <Choice
          label="Battery"
          field="batteryPct"
          options={BATTERY_LEVELS.map((level) => [level, `${level}%`])}
        />
        <Toggle label="Battery saver" field="isBatterySaverOn" />
        <Toggle label="Airplane mode" field="isAirplaneMode" />
        <Toggle label="App in the foreground" field="isForeground" />
      </Section>
      <Section title="Location permission">
        <Choice
          label="Location permission"
          field="locationPermission"
          options={[
            ["undetermined", "Not asked"],
            ["denied", "Denied"],
            ["foreground", "In use"],
            ["always", "Always"],
          ]}
        />
        <Toggle label="Location services" field="isLocationEnabled" />
        <Toggle label="Precise location" field="isLocationPrecise" />
        <Toggle label="Accept permission prompts" field="isPromptAccepted" />
      </Section>
      <Section title="Notifications">
        <Choice
          label="Notification permission"
          field="notificationPermission"
          options={[
            ["undetermined", "Not asked"],
            ["denied", "Denied"],
            ["granted", "Allowed"],
          ]}
        />
        <NotificationList />
      </Section>
      <Section title="Handed to other apps">
        <OpenedUrlList />
      </Section>
    </>
  );
}
