import { OpenSans_400Regular } from "@expo-google-fonts/open-sans/400Regular";
import { OpenSans_600SemiBold } from "@expo-google-fonts/open-sans/600SemiBold";
import { OpenSans_700Bold } from "@expo-google-fonts/open-sans/700Bold";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useFonts } from "expo-font";
import { useMemo } from "react";
import { useColorScheme } from "react-native";
import {
  configureFonts,
  DefaultTheme,
  PaperProvider,
} from "react-native-paper";
import { FONTS } from "./metrics";
import { darkTheme, lightTheme } from "./themes";
import { ThemeContext } from "./useTheme";

const FONT_FILES = {
  [FONTS.regular]: OpenSans_400Regular,
  [FONTS.semiBold]: OpenSans_600SemiBold,
  [FONTS.bold]: OpenSans_700Bold,
};

// Importing MD3DarkTheme would bundle all of Paper: its Babel plugin cannot map that name.
function toPaperTheme({ isDark, colors, tones }) {
  const inverse = (isDark ? lightTheme : darkTheme).colors;
  return {
    ...DefaultTheme,
    dark: isDark,
    fonts: configureFonts({
      config: { fontFamily: FONTS.regular, letterSpacing: 0 },
    }),
    colors: {
      ...DefaultTheme.colors,
      primary: tones.primary.background,
      onPrimary: tones.primary.text,
      primaryContainer: tones.info.background,
      onPrimaryContainer: tones.info.text,
      background: colors.page,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.page,
      onSurfaceVariant: colors.muted,
      outline: colors.outline,
      outlineVariant: colors.hairline,
      error: colors.error,
      backdrop: colors.backdrop,
      inverseSurface: inverse.card,
      inverseOnSurface: inverse.text,
      inversePrimary: inverse.link,
      elevation: Object.fromEntries(
        Object.keys(DefaultTheme.colors.elevation).map((level) => [
          level,
          colors.card,
        ]),
      ),
    },
  };
}

/** Loads the fonts and provides the theme that matches the system's setting. */
export function ThemeProvider({ children }) {
  const theme = useColorScheme() === "dark" ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => toPaperTheme(theme), [theme]);
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  // Three times the size of the text fonts together, so no screen waits for it.
  useFonts(MaterialCommunityIcons.font);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}
