import { useTranslation } from "react-i18next";
import { MAX_BAR_FONT_SCALE } from "~/theme/metrics";
import { IconButton } from "./IconButton";
import { TextInput } from "./TextInput";

export function SearchField({ label, value, onChange, ...props }) {
  const { t } = useTranslation();
  return (
    <TextInput
      icon="magnify"
      label={label}
      placeholder={label}
      value={value}
      maxLength={100}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== "" && (
          <IconButton
            icon="close"
            label={t("common.clear")}
            onPress={() => onChange("")}
          />
        )
      }
      onChangeText={onChange}
      {...props}
    />
  );
}
