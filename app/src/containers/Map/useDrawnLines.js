import { splitAtAntimeridian } from "@portolan/rules/geometry.js";
import { useMemo } from "react";
import { useTheme } from "~/theme/useTheme";

const SOLID_STROKE = { width: 4 };
const DASHED_STROKE = { width: 3, dashPattern: [3, 9] };

/** @returns {import("~/platform/mapInterface").DrawnLine[]} */
export function useDrawnLines(lines) {
  const { tones } = useTheme();
  return useMemo(
    () =>
      lines.flatMap(({ id, positions, tone = "primary", isDashed }) =>
        splitAtAntimeridian(positions)
          .filter((part) => part.length > 1)
          .map((part, index) => ({
            id: `${id}-${index}`,
            positions: part,
            color: tones[tone].background,
            ...(isDashed ? DASHED_STROKE : SOLID_STROKE),
          })),
      ),
    [lines, tones],
  );
}
