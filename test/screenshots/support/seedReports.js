import { loadSampleReports } from "../../../dev/samples/reports.js";

/** Loads the sample reports, all written by the organisation's traveller. */
export function seedReports({ traveller, admin }) {
  const authors = ["traveller", "yann", "mei", "sam", "ana"];
  const members = Object.fromEntries(authors.map((key) => [key, traveller]));
  return loadSampleReports({ members: { ...members, admin } });
}
