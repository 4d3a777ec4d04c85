import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/Button";
import { Card } from "~/components/Card";
import { Row } from "~/components/Row";
import { SectionTitle } from "~/components/SectionTitle";
import { SwitchRow } from "~/components/SwitchRow";
import { SheetArticle } from "~/containers/Sheets/SheetArticle";
import { SheetText } from "~/containers/Sheets/SheetText";
import { useAction } from "~/hooks/useAction";
import { useConfirmedAction } from "~/hooks/useConfirmedAction";
import { useSelectedId } from "~/hooks/useSelectedId";
import { useServices } from "~/hooks/useServices";
import { ScrollColumn } from "~/layout/Column";

function VisibilitySwitch({ sheet }) {
  const { t } = useTranslation();
  const { sheets } = useServices();
  const { run, isBusy } = useAction((isShown) =>
    sheets.setSheetHidden(sheet.id, !isShown),
  );
  return (
    <Card>
      <SwitchRow
        icon={sheet.hidden ? "eye-off-outline" : "eye-outline"}
        title={t("sheets.admin.show")}
        subtitle={t("sheets.admin.showHint")}
        value={!sheet.hidden}
        disabled={isBusy}
        onChange={run}
      />
    </Card>
  );
}

function OwnSheetActions({ sheet }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sheets, feedback } = useServices();
  const [, setSelectedId] = useSelectedId();

  const deletion = useConfirmedAction(
    {
      title: t("sheets.admin.delete.title"),
      message: t("sheets.admin.delete.message", { title: sheet.title }),
      confirmLabel: t("common.delete"),
    },
    async () => {
      await sheets.deleteSheet(sheet.id);
      setSelectedId(undefined);
      feedback.showMessage(t("sheets.admin.delete.done"));
    },
  );

  return (
    <Row>
      <Button
        isCompact
        variant="outlined"
        icon="pencil-outline"
        label={t("common.edit")}
        onPress={() => navigation.navigate("SheetEditor", { id: sheet.id })}
      />
      <Button
        isCompact
        isDestructive
        variant="outlined"
        icon="trash-can-outline"
        label={t("common.delete")}
        disabled={deletion.isBusy}
        onPress={deletion.run}
      />
    </Row>
  );
}

export function AdminSheetDetail({ sheet }) {
  const { t } = useTranslation();
  const { translation } = sheet;
  return (
    <ScrollColumn>
      {sheet.orgId ? (
        <OwnSheetActions sheet={sheet} />
      ) : (
        <VisibilitySwitch sheet={sheet} />
      )}
      <SheetArticle sheet={sheet}>
        {translation && (
          <>
            <SectionTitle title={t(`common.languages.${translation.locale}`)} />
            <SheetText
              title={translation.title}
              bodyMarkdown={translation.bodyMarkdown}
            />
          </>
        )}
      </SheetArticle>
    </ScrollColumn>
  );
}
