import { useTranslation } from "react-i18next";
import { Badge } from "~/components/Badge";
import { Button } from "~/components/Button";
import { Row } from "~/components/Row";
import { Text } from "~/components/Text";
import { useDeviceActions } from "~/hooks/useDeviceActions";
import { useUser } from "~/hooks/useUser";
import { useFormat } from "~/i18n/useFormat";
import { ICON_BY_SHEET_KIND, ICON_BY_SHEET_PHASE } from "./icons";
import { SheetText } from "./SheetText";
import { useSheetLabels } from "./useSheetLabels";

function SheetSource({ sheet: { source, updatedAt } }) {
  const { t } = useTranslation();
  const { formatDate, formatDay } = useFormat();
  const { openUrl } = useDeviceActions();
  const user = useUser();

  if (!source) {
    const values = { name: user.organisation.name, date: formatDay(updatedAt) };
    return <Text variant="caption">{t("sheets.source.own", values)}</Text>;
  }
  return (
    <>
      <Text variant="caption">
        {t("sheets.source.starter")}{" "}
        {t("sheets.source.credit", {
          ...source,
          date: formatDate(source.date),
        })}
      </Text>
      <Button
        variant="outlined"
        icon="open-in-new"
        label={t("sheets.source.open")}
        onPress={() => openUrl(source.url)}
      />
    </>
  );
}

/** A sheet with its labels and source. `children` follow its text. */
export function SheetArticle({ sheet, children }) {
  const { t } = useTranslation();
  const { getCountryLabel, getLanguageLabel } = useSheetLabels();
  const languageLabel = getLanguageLabel(sheet);
  return (
    <>
      <Row>
        <Badge
          tone="info"
          icon={ICON_BY_SHEET_KIND[sheet.kind]}
          label={t(`sheets.kinds.${sheet.kind}`)}
        />
        <Badge
          icon={ICON_BY_SHEET_PHASE[sheet.phase]}
          label={t(`sheets.phases.${sheet.phase}`)}
        />
        <Badge label={getCountryLabel(sheet)} />
        {languageLabel && (
          <Badge tone="warning" icon="translate" label={languageLabel} />
        )}
      </Row>
      <SheetText title={sheet.title} bodyMarkdown={sheet.bodyMarkdown} />
      {children}
      <SheetSource sheet={sheet} />
    </>
  );
}
