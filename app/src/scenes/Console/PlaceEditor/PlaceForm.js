import { PLACE_TYPES } from "@portolan/rules/places.js";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ChipGroup } from "~/components/ChipGroup";
import { FormField } from "~/components/FormField";
import { IconButton } from "~/components/IconButton";
import { SubmitButton } from "~/components/SubmitButton";
import { TextField } from "~/components/TextField";
import { CountryField } from "~/containers/CountryField";
import { APPEARANCE_BY_PLACE_TYPE } from "~/containers/Places/placeAppearance";
import { PreviewPanes } from "~/layout/PreviewPanes";
import { Screen } from "~/layout/Screen";
import { PositionFields } from "./PositionFields";
import { usePlaceForm } from "./usePlaceForm";

export function PlaceForm({ place }) {
  const { t } = useTranslation();
  const { form, deletion } = usePlaceForm(place);
  const { control } = form;
  const type = useWatch({ control, name: "type" });

  return (
    <Screen
      title={t(place ? "places.editor.editTitle" : "places.admin.add")}
      layout="full"
      actions={
        place && (
          <IconButton
            tone="header"
            icon="trash-can-outline"
            label={t("places.editor.delete")}
            disabled={deletion.isBusy}
            onPress={deletion.run}
          />
        )
      }
      footer={
        <SubmitButton hasErrorSummary form={form} label={t("common.save")} />
      }
    >
      <PreviewPanes preview={<PositionFields form={form} type={type} />}>
        <FormField
          control={control}
          name="type"
          label={t("places.editor.type")}
          input={ChipGroup}
          options={PLACE_TYPES.map((value) => ({
            value,
            label: t(`places.types.${value}`),
            icon: APPEARANCE_BY_PLACE_TYPE[value].icon,
          }))}
        />
        <TextField
          control={control}
          name="name"
          label={t("places.editor.name")}
        />
        {type === "embassy" && (
          <CountryField
            control={control}
            name="representedCountry"
            label={t("places.editor.representedCountry")}
          />
        )}
        <TextField
          control={control}
          name="address"
          label={t("places.editor.address")}
          hint={t("common.optional")}
        />
        <TextField
          control={control}
          name="phone"
          type="phone"
          autoComplete="off"
          label={t("places.editor.phone")}
          hint={t("places.editor.phoneHint")}
        />
      </PreviewPanes>
    </Screen>
  );
}
