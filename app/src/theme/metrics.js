export const FONTS = {
  regular: "OpenSans_400Regular",
  semiBold: "OpenSans_600SemiBold",
  bold: "OpenSans_700Bold",
};

export const RADIUS = { card: 12, action: 16, pill: 24 };

/** The minimum width and height of anything that can be pressed. */
export const TOUCH_SIZE = 48;

/** Limits large text in bars and other controls that stay on screen, to leave room for the content. */
export const MAX_BAR_FONT_SCALE = 1.4;

/** The width of a centred column on a wide window. */
export const COLUMN_WIDTH = 640;

/** From this window width the Console shows list and detail side by side. */
export const WIDE_BREAKPOINT = 900;
