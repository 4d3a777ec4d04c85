/** "5 there today · 1 arriving" */
export const formatHeadcount = ({ presentCount, arrivingCount }, t) =>
  [
    presentCount > 0 &&
      t("rollCalls.whereabouts.present", { count: presentCount }),
    arrivingCount > 0 &&
      t("rollCalls.whereabouts.arriving", { count: arrivingCount }),
  ]
    .filter(Boolean)
    .join(" · ");
