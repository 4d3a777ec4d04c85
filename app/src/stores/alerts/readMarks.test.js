import { addReadMarks, isAlertUnread } from "./readMarks";

test("a read alert becomes unread only when its severity is raised", () => {
  const readMarks = addReadMarks({}, [{ id: "curfew", severity: 2 }]);
  const unreadSeverities = [1, 2, 3].filter((severity) =>
    isAlertUnread({ id: "curfew", severity }, readMarks),
  );
  expect(unreadSeverities).toEqual([3]);
});
