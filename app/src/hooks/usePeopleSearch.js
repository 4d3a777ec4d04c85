import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDebouncedValue } from "~/hooks/useDebouncedValue";

/** @returns the props of a SearchField, and its debounced `searchText` */
export function usePeopleSearch() {
  const { t } = useTranslation();
  const [value, onChange] = useState("");
  return {
    fieldProps: { label: t("common.searchByName"), value, onChange },
    searchText: useDebouncedValue(value.trim()),
  };
}
