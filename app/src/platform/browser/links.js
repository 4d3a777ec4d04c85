async function openUrl(url) {
  // A web page opens beside the app; tel: and sms: leave the page in place.
  window.open(url, url.startsWith("http") ? "_blank" : "_self", "noreferrer");
}

/** @type {import("../interface").Links} */
export const links = {
  openUrl,
  getMapUrl: ({ lat, lng }) =>
    `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}#map=16/${lat}/${lng}`,
  getDirectionsUrl: ({ lat, lng }) =>
    `https://www.openstreetmap.org/directions?to=${lat},${lng}`,
  composeSms: (text) => openUrl(`sms:?body=${encodeURIComponent(text)}`),
  openSettings: null,
};
