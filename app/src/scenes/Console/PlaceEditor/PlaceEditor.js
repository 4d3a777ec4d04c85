import { useRoute } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { QueryPlaceholder } from "~/components/QueryPlaceholder";
import { useApiQuery } from "~/hooks/useApiQuery";
import { Screen } from "~/layout/Screen";
import { PlaceForm } from "./PlaceForm";

export function PlaceEditor() {
  const { t } = useTranslation();
  const id = useRoute().params?.id;
  const query = useApiQuery({
    queryKey: ["editedPlace", id],
    path: `/places/${id}`,
    enabled: Boolean(id),
    // The form reads its values once, so they must not come from an old visit.
    gcTime: 0,
  });
  if (!id || query.data) return <PlaceForm place={query.data} />;
  return (
    <Screen title={t("places.editor.editTitle")}>
      <QueryPlaceholder query={query} />
    </Screen>
  );
}
