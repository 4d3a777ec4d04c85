import { DOCUMENT_TYPES } from "@portolan/rules/documents.js";
import { documentSchema } from "@portolan/rules/schemas/documents.js";
import { useEffect } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ChipGroup } from "~/components/ChipGroup";
import { FormField } from "~/components/FormField";
import { SubmitButton } from "~/components/SubmitButton";
import { TextField } from "~/components/TextField";
import { CountryField } from "~/containers/CountryField";
import { DateField } from "~/containers/DateField";
import { useDiscardGuard } from "~/hooks/useDiscardGuard";
import { useFocusedNavigation } from "~/hooks/useFocusedNavigation";
import { useServices } from "~/hooks/useServices";
import { useValidatedForm } from "~/hooks/useValidatedForm";
import { Screen } from "~/layout/Screen";
import { ICON_BY_DOCUMENT_TYPE } from "../documentIcons";
import { CameraStep } from "./CameraStep";
import { CropStep } from "./CropStep";
import { ImagesInput } from "./ImagesInput";
import { useScan } from "./useScan";

/**
 * @param {boolean} [props.isRecovered] `initialValues` are a draft that was never saved
 * @param {string} [props.pickedUri] a recovered photo, to crop at once
 */
export function DocumentForm({
  id,
  isNew,
  isRecovered,
  initialValues,
  pickedUri,
}) {
  const { t } = useTranslation();
  const navigation = useFocusedNavigation();
  const { documents, feedback } = useServices();

  const form = useValidatedForm({
    schema: documentSchema,
    subject: "documents",
    defaultValues: initialValues,
    async onSubmit(values) {
      await documents.save(id, values);
      feedback.showMessage(t("documents.saved"));
      releaseGuard();
      navigation.goBack();
    },
  });
  const { control, trigger, formState } = form;
  const releaseGuard = useDiscardGuard(isRecovered || formState.isDirty);

  // These two fields carry errors that a change to another field can fix.
  const currentValues = useWatch({ control });
  useEffect(() => {
    if (formState.isSubmitted) trigger(["images", "expiryDate"]);
  }, [currentValues, formState.isSubmitted, trigger]);

  const scan = useScan({
    pickedUri,
    getDraft: () => ({ id, isNew, initialValues: form.getValues() }),
    onImage: (image) =>
      form.setValue("images", [...form.getValues("images"), image], {
        shouldDirty: true,
      }),
  });

  if (scan.photo) return <CropStep scan={scan} />;
  if (scan.isCameraOpen) return <CameraStep scan={scan} />;

  const typeOptions = DOCUMENT_TYPES.map((type) => ({
    value: type,
    label: t(`documents.types.${type}`),
    icon: ICON_BY_DOCUMENT_TYPE[type],
  }));

  return (
    <Screen
      title={t(isNew ? "documents.add" : "documents.edit")}
      footer={
        <SubmitButton
          hasErrorSummary
          form={form}
          label={t("common.save")}
          error={form.submitError && t("documents.saveFailed")}
        />
      }
    >
      <FormField
        control={control}
        name="type"
        label={t("documents.type")}
        input={ChipGroup}
        options={typeOptions}
      />
      <FormField
        control={control}
        name="images"
        label={t("documents.images")}
        input={ImagesInput}
        scan={scan}
      />
      <TextField
        control={control}
        name="number"
        label={t("documents.number")}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <CountryField
        control={control}
        name="issuingCountry"
        label={t("documents.issuingCountry")}
      />
      <DateField
        isOptional
        control={control}
        name="issueDate"
        label={t("documents.issueDate")}
      />
      <DateField
        isOptional
        control={control}
        name="expiryDate"
        label={t("documents.expiryDate")}
      />
    </Screen>
  );
}
