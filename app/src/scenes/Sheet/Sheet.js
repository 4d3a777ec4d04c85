import { useTranslation } from "react-i18next";
import { SheetArticle } from "~/containers/Sheets/SheetArticle";
import { SheetPlaceholder } from "~/containers/Sheets/SheetPlaceholder";
import { useSheets } from "~/hooks/useSheets";
import { Screen } from "~/layout/Screen";

export function Sheet({ route: { params } }) {
  const { t } = useTranslation();
  const query = useSheets([params.country]);
  const sheet = query.sheets?.find(({ id }) => id === params.id);
  return (
    <Screen title={t("sheets.title")}>
      {sheet ? (
        <SheetArticle sheet={sheet} />
      ) : (
        <SheetPlaceholder query={query} />
      )}
    </Screen>
  );
}
