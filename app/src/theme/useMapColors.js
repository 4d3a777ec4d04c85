import palette from "open-color/open-color.json";
import { useTheme } from "./useTheme";

const { gray, blue } = palette;

const LIGHT_COLORS = { land: gray[0], water: blue[1], border: gray[5] };
// open-color has no blue dark enough to sit behind dark land.
const DARK_COLORS = { land: gray[9], water: "#17344f", border: gray[6] };

export const useMapColors = () =>
  useTheme().isDark ? DARK_COLORS : LIGHT_COLORS;
