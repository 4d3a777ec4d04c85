import { useTranslation } from "react-i18next";
import { EmptyState } from "~/components/EmptyState";
import { IconTile } from "~/components/IconTile";
import { ListRow } from "~/components/ListRow";
import { SheetPlaceholder } from "~/containers/Sheets/SheetPlaceholder";
import { useSelectedId } from "~/hooks/useSelectedId";
import { useAllSheets } from "~/hooks/useSheets";
import { ListDetailScreen } from "~/layout/ListDetailScreen";
import { AdminSheetDetail } from "./AdminSheetDetail";
import { AdminSheetList } from "./AdminSheetList";
import { CorrectionList } from "./CorrectionList";

const EMERGENCY_NUMBERS_ID = "emergency-numbers";

function AdviceDetail({ query, selectedId }) {
  const { t } = useTranslation();
  if (selectedId === EMERGENCY_NUMBERS_ID) return <CorrectionList />;
  if (!selectedId) {
    return (
      <EmptyState
        icon="book-open-outline"
        title={t("sheets.admin.select.title")}
        message={t("sheets.admin.select.message")}
      />
    );
  }
  const sheet = query.sheets?.find(({ id }) => id === selectedId);
  if (!sheet) return <SheetPlaceholder query={query} />;
  return <AdminSheetDetail key={sheet.id} sheet={sheet} />;
}

export function Advice() {
  const { t } = useTranslation();
  const query = useAllSheets();
  const [selectedId, setSelectedId] = useSelectedId();
  const isNumbersSelected = selectedId === EMERGENCY_NUMBERS_ID;

  return (
    <ListDetailScreen
      title={t("sheets.title")}
      detailTitle={t(
        isNumbersSelected ? "sheets.essentials.numbers" : "sheets.title",
      )}
      list={
        <AdminSheetList
          query={query}
          header={
            <ListRow
              leading={<IconTile icon="phone-alert" tone="assistance" />}
              title={t("sheets.essentials.numbers")}
              subtitle={t("sheets.numbers.hint")}
              isSelected={isNumbersSelected}
              onPress={() => setSelectedId(EMERGENCY_NUMBERS_ID)}
            />
          }
        />
      }
      detail={<AdviceDetail query={query} selectedId={selectedId} />}
    />
  );
}
