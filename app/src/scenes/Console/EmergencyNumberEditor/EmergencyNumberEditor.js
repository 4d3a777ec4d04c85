import { COUNTRY_CODES } from "@portolan/rules/fields.js";
import { useTranslation } from "react-i18next";
import { EmptyState } from "~/components/EmptyState";
import { QueryPlaceholder } from "~/components/QueryPlaceholder";
import { useApiQuery } from "~/hooks/useApiQuery";
import { Screen } from "~/layout/Screen";
import { CORRECTIONS_QUERY } from "~/stores/createEmergencyNumbers";
import { CorrectionForm } from "./CorrectionForm";

export function EmergencyNumberEditor({ route }) {
  const { t } = useTranslation();
  const query = useApiQuery(CORRECTIONS_QUERY);
  const { country } = route.params;
  const isKnownCountry = COUNTRY_CODES.includes(country);

  if (isKnownCountry && query.data) {
    const correction = query.data.items.find(
      (item) => item.country === country,
    );
    return (
      <CorrectionForm key={country} country={country} correction={correction} />
    );
  }
  return (
    <Screen title={t("sheets.essentials.numbers")}>
      {isKnownCountry ? (
        <QueryPlaceholder query={query} />
      ) : (
        <EmptyState icon="earth-off" title={t("common.errors.not_found")} />
      )}
    </Screen>
  );
}
