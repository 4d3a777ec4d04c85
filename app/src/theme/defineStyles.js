import { StyleSheet } from "react-native";
import { useTheme } from "./useTheme";

/** Returns a `useStyles` hook that builds `getStyles(theme)` once per theme. */
export function defineStyles(getStyles) {
  const sheets = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!sheets.has(theme))
      sheets.set(theme, StyleSheet.create(getStyles(theme)));
    return sheets.get(theme);
  };
}
