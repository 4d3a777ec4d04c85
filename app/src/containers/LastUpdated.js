import { useTranslation } from "react-i18next";
import { Text } from "~/components/Text";
import { useNow } from "~/hooks/useNow";
import { useFormat } from "~/i18n/useFormat";

/** @param {string} props.fetchedAt from the data of a persisted query */
export function LastUpdated({ fetchedAt, style }) {
  const { t } = useTranslation();
  const age = useFormat().formatAge(fetchedAt, useNow());
  return (
    <Text variant="caption" style={style}>
      {t("common.lastUpdated", { age })}
    </Text>
  );
}
