import { useWindowDimensions } from "react-native";

const MIN_LARGE_FONT_SCALE = 1.3;

/** Whether the system's text size leaves too little width for text beside a control. */
export const useIsLargeText = () =>
  useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
