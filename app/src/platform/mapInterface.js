/**
 * The props of a platform's MapView. Screens use containers/Map, never this.
 *
 * @typedef {object} MapViewProps
 * @property {import("react").Ref<{moveCamera: (camera: Camera) => void}>} ref
 * @property {Camera} camera where the map starts, then what it last reported
 * @property {import("~/geography/camera").Size} size
 * @property {DrawnMarker[]} markers
 * @property {DrawnLine[]} lines
 * @property {boolean} isInteractive constant for the life of the view
 * @property {(camera: Camera) => void} onCameraChange after each movement ends
 * @property {() => void} onDrag
 * @property {(id: string) => void} onMarkerPress of constant identity
 * @property {(position: {lat: number, lng: number}) => void} [onPress]
 *
 * @typedef {import("~/geography/camera").Camera} Camera
 *
 * @typedef {object} DrawnMarker Holds the props of components/MapMarker too. Its
 *   values are primitives, so that a marker that did not change is not redrawn.
 * @property {string} id
 * @property {number} lat
 * @property {number} lng
 * @property {string} name the accessible name
 * @property {number|null} radiusM of the circle to draw around it
 * @property {boolean} isPressable
 * @property {number} zIndex
 *
 * @typedef {object} DrawnLine Never crosses the antimeridian.
 * @property {string} id
 * @property {{lat: number, lng: number}[]} positions
 * @property {string} color
 * @property {number} width
 * @property {number[]} [dashPattern]
 */
