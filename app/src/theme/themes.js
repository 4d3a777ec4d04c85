import palette from "open-color/open-color.json";

const { white, gray, blue, red, yellow, teal, indigo, cyan, orange } = palette;

/** A text colour and the background on which it reaches 4.5:1. */
const createTone = (text, background, border = background) => ({
  text,
  background,
  border,
});

export const lightTheme = {
  isDark: false,
  colors: {
    page: gray[1],
    card: white,
    selected: blue[0],
    text: gray[9],
    muted: gray[7],
    link: blue[9],
    error: red[9],
    hairline: gray[3],
    outline: gray[6],
    backdrop: `${palette.black}80`,
  },
  tones: {
    header: createTone(white, blue[9]),
    stage: createTone(white, palette.black),
    primary: createTone(white, blue[9]),
    assistance: createTone(white, red[9]),
    report: createTone(gray[9], yellow[6]),
    live: createTone(white, teal[9]),
    message: createTone(white, indigo[8]),
    locked: createTone(gray[7], gray[3]),
    stale: createTone(white, gray[7]),
    severity1: createTone(white, cyan[9]),
    severity2: createTone(gray[9], yellow[4]),
    severity3: createTone(gray[9], orange[7]),
    severity4: createTone(white, red[9]),
    ownMessage: createTone(gray[9], blue[1], blue[2]),
    warning: createTone(gray[9], yellow[1], yellow[5]),
    error: createTone(red[9], red[0], red[3]),
    info: createTone(blue[9], blue[1], blue[2]),
    success: createTone(gray[9], teal[1], teal[3]),
    neutral: createTone(gray[7], gray[2], gray[3]),
  },
};

export const darkTheme = {
  isDark: true,
  colors: {
    page: gray[9],
    card: gray[8],
    selected: gray[9],
    text: gray[0],
    muted: gray[4],
    link: blue[3],
    error: red[3],
    hairline: gray[7],
    outline: gray[6],
    backdrop: `${palette.black}b0`,
  },
  tones: {
    header: createTone(white, blue[9]),
    stage: createTone(white, palette.black),
    primary: createTone(gray[9], blue[3]),
    assistance: createTone(gray[9], red[4]),
    report: createTone(gray[9], yellow[4]),
    live: createTone(gray[9], teal[4]),
    message: createTone(gray[9], indigo[3]),
    locked: createTone(gray[2], gray[7]),
    stale: createTone(gray[9], gray[5]),
    severity1: createTone(gray[9], cyan[3]),
    severity2: createTone(gray[9], yellow[3]),
    severity3: createTone(gray[9], orange[5]),
    severity4: createTone(gray[9], red[5]),
    ownMessage: createTone(white, blue[9]),
    warning: createTone(yellow[3], gray[8], yellow[3]),
    error: createTone(red[3], gray[8], red[3]),
    info: createTone(blue[2], gray[7], blue[3]),
    success: createTone(teal[2], gray[7], teal[4]),
    neutral: createTone(gray[2], gray[7], gray[6]),
  },
};
