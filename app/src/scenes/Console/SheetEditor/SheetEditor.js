import { useTranslation } from "react-i18next";
import { SheetPlaceholder } from "~/containers/Sheets/SheetPlaceholder";
import { useAllSheets } from "~/hooks/useSheets";
import { Screen } from "~/layout/Screen";
import { SheetForm } from "./SheetForm";

export function SheetEditor({ route }) {
  const { t } = useTranslation();
  const query = useAllSheets();
  const sheetId = route.params?.id;
  const sheet = query.sheets?.find(({ id, orgId }) => orgId && id === sheetId);

  if (sheetId && !sheet) {
    return (
      <Screen title={t("sheets.editor.editTitle")}>
        <SheetPlaceholder query={query} />
      </Screen>
    );
  }
  return <SheetForm key={sheetId} sheet={sheet} />;
}
