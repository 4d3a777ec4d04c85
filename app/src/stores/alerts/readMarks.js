/** Storage key of the severity that each alert had when it was read, by alert id. */
export const READ_MARKS_KEY = "alerts.readMarks";

const MAX_READ_MARKS = 5000;

/** An alert becomes unread again when its severity is raised. */
export const isAlertUnread = ({ id, severity }, readMarks) =>
  severity > (readMarks?.[id] ?? 0);

export const addReadMarks = (readMarks, alerts) =>
  Object.fromEntries(
    [
      ...Object.entries(readMarks ?? {}),
      ...alerts.map(({ id, severity }) => [id, severity]),
    ].slice(-MAX_READ_MARKS),
  );
