import { OpenLocationCode } from "open-location-code";

const encoder = new OpenLocationCode();

/** The position's full plus code, which names a square about 14 m wide. */
export const formatPlusCode = ({ lat, lng }) => encoder.encode(lat, lng);
