import { fireEvent, render, screen } from "@testing-library/react-native";
import { createInstance } from "i18next";
import { I18nextProvider } from "react-i18next";
import { Map } from "~/containers/Map/Map";
import { ServicesContext } from "~/hooks/useServices";
import {
  animateToRegion,
  recordMarkerRender,
} from "../../../../../test/app/fakePhone/maps";
import { NativeMap } from "./NativeMap";

// An icon would load its font after the test has ended.
jest.mock("~/components/Icon", () => ({ Icon: () => null }));
jest.mock("react-native-maps", () =>
  require("../../../../../test/app/fakePhone/maps"),
);

const SERVICES = { platform: { deviceKind: "phone", MapView: NativeMap } };
const LEA = {
  id: "lea",
  name: "Léa",
  label: "LM",
  tone: "live",
  lat: -1.3,
  lng: 36.8,
};
const TOM = { ...LEA, id: "tom", name: "Tom", lng: 37.8 };

const i18n = createInstance();
i18n.init({ lng: "en", resources: {} });

const createMap = (props) => (
  <I18nextProvider i18n={i18n}>
    <ServicesContext value={SERVICES}>
      <Map label="Map" {...props} />
    </ServicesContext>
  </I18nextProvider>
);

function renderMap(props) {
  render(createMap(props));
  fireEvent(screen.getByLabelText("Map"), "layout", {
    nativeEvent: { layout: { width: 400, height: 300 } },
  });
}

const emitMapEvent = (name, data) =>
  fireEvent(screen.getByTestId("native-map"), name, data);

beforeEach(() => jest.clearAllMocks());

test("one moved marker redraws one marker", () => {
  renderMap({ markers: [LEA, TOM], onMarkerPress() {} });
  recordMarkerRender.mockClear();
  const markers = [{ ...LEA }, { ...TOM, lat: -1.31 }];
  screen.rerender(createMap({ markers, onMarkerPress() {} }));
  expect(recordMarkerRender.mock.calls).toEqual([["Tom"]]);
});

test("a marker that turns stale is replaced, since its picture is captured once", () => {
  renderMap({ markers: [LEA] });
  const liveMarker = screen.getByTestId("native-marker");
  screen.rerender(createMap({ markers: [{ ...LEA, tone: "stale" }] }));
  expect(screen.getByTestId("native-marker") === liveMarker).toBe(false);
});

test("2,000 markers are drawn as a few clusters", () => {
  const markers = Array.from({ length: 2000 }, (_, index) => ({
    ...LEA,
    id: String(index),
    lat: (index % 50) / 10,
    lng: index / 400,
  }));
  renderMap({ markers, isClustered: true });
  expect(screen.getAllByTestId("native-marker").length).toBeLessThan(50);
});

test("a line is split at the antimeridian", () => {
  const positions = [179.9, -179.9].map((lng) => ({ lat: -16.8, lng }));
  renderMap({ lines: [{ id: "track", positions }] });
  expect(screen.getAllByTestId("native-line")).toHaveLength(2);
});

test("a fit waits until the native map is ready", () => {
  renderMap({ markers: [] });
  screen.rerender(createMap({ markers: [LEA] }));
  expect(animateToRegion).not.toHaveBeenCalled();
  emitMapEvent("mapReady");
  expect(animateToRegion.mock.lastCall[0].longitude).toBe(LEA.lng);
});

test("Android's negative width across the antimeridian is read as a narrow view", () => {
  const onViewChange = jest.fn();
  renderMap({ onViewChange });
  emitMapEvent("regionChangeComplete", {
    latitude: 0,
    longitude: 180,
    longitudeDelta: -358,
  });
  expect(onViewChange.mock.lastCall[0].bounds.west).toBeCloseTo(179);
});

test("a press on a marker does not place a pin", () => {
  const onMapPress = jest.fn();
  renderMap({ onMapPress });
  const coordinate = { latitude: 1, longitude: 2 };
  emitMapEvent("press", {
    nativeEvent: { action: "marker-press", coordinate },
  });
  emitMapEvent("press", { nativeEvent: { coordinate } });
  expect(onMapPress.mock.calls).toEqual([[{ lat: 1, lng: 2 }]]);
});
