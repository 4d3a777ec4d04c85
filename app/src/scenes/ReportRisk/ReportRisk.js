import { useStoredValue } from "~/hooks/useStoredValue";
import { DRAFT_KEYS } from "~/stores/reports/createReportDraft";
import { ReportForm } from "./ReportForm";

export function ReportRisk() {
  const [original] = useStoredValue(DRAFT_KEYS.original, null);
  // The key reloads the form when a rejected report replaces the draft.
  return <ReportForm key={original?.id} isCorrection={original !== null} />;
}
