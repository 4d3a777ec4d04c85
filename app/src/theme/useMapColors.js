import palette from "open-color/open-color.json";
import { useTheme } from "./useTheme";

const { gray, blue } = palette;

const LIGHT_COLORS = { land: gray[0], water: blue[1], border: gray[5] };
// open-color has no gray between the page and a card, and no blue darker than that.
const DARK_COLORS = { land: "#2a3036", water: "#14304a", border: gray[6] };

export const useMapColors = () =>
  useTheme().isDark ? DARK_COLORS : LIGHT_COLORS;
