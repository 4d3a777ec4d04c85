import palette from "open-color" with { type: "json" };

const { white, gray, blue, teal, red, orange } = palette;

/** The colours of the app's light theme. Mail clients derive their own dark ones. */
export const MAIL_COLORS = {
  page: gray[1],
  card: white,
  border: gray[3],
  text: gray[9],
  mutedText: gray[7],
};

export const COLORS_BY_TONE = {
  primary: { background: blue[9], text: white },
  success: { background: teal[9], text: white },
  warning: { background: orange[7], text: gray[9] },
  danger: { background: red[9], text: white },
  neutral: { background: gray[3], text: gray[9] },
};
