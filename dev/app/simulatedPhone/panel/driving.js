import { getDistanceM } from "@portolan/rules/geometry.js";

const ACCURACY_M = 12;
const SPEED_M_PER_SECOND = 30;

/** `[lat, lng]` waypoints of a drive out of each city's centre. */
const ROUTES = {
  Nairobi: [
    [-1.2864, 36.8172],
    [-1.3295, 36.8712],
    [-1.3928, 36.9388],
    [-1.4563, 36.9983],
    [-1.5177, 37.2634],
  ],
  Lagos: [
    [6.4281, 3.4219],
    [6.4698, 3.3905],
    [6.5556, 3.3942],
    [6.5774, 3.3212],
  ],
  Paris: [
    [48.8566, 2.3522],
    [48.9012, 2.3594],
    [48.9489, 2.4502],
    [49.0097, 2.5479],
  ],
  Mumbai: [
    [18.9398, 72.8355],
    [19.0434, 72.8634],
    [19.0648, 72.9981],
    [18.9894, 73.1175],
  ],
  Tokyo: [
    [35.6812, 139.7671],
    [35.6284, 139.7387],
    [35.5308, 139.703],
    [35.4658, 139.6223],
  ],
};

export const PLACE_NAMES = Object.keys(ROUTES);

/** The phone's state after driving `drivenDistanceM` from a place. */
function getDriveState(placeName, drivenDistanceM) {
  const waypoints = ROUTES[placeName].map(([lat, lng]) => ({
    lat,
    lng,
    accuracyM: ACCURACY_M,
  }));
  let remainingM = drivenDistanceM;
  for (let index = 1; index < waypoints.length; index += 1) {
    const from = waypoints[index - 1];
    const to = waypoints[index];
    const lengthM = getDistanceM(from, to);
    if (remainingM < lengthM) {
      const fraction = remainingM / lengthM;
      const lat = from.lat + fraction * (to.lat - from.lat);
      const lng = from.lng + fraction * (to.lng - from.lng);
      return { drivenDistanceM, position: { ...from, lat, lng } };
    }
    remainingM -= lengthM;
  }
  return { drivenDistanceM: 0, position: waypoints.at(-1), isDriving: false };
}

export const moveToPlace = (phone, placeName) =>
  phone.setState({
    ...getDriveState(placeName, 0),
    placeName,
    isDriving: false,
  });

/** Moves the phone along its place's route in real time. Returns the function that stops it. */
export function startDriving(phone) {
  const { placeName, drivenDistanceM } = phone.getState();
  // Measured from the start, since browsers slow the timers of a hidden tab.
  const startTime = Date.now();
  const timer = setInterval(() => {
    const elapsedSeconds = (Date.now() - startTime) / 1000;
    phone.setState(
      getDriveState(
        placeName,
        drivenDistanceM + elapsedSeconds * SPEED_M_PER_SECOND,
      ),
    );
  }, 1000);
  return () => clearInterval(timer);
}
