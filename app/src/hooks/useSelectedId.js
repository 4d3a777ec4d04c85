import { useNavigation, useRoute } from "@react-navigation/native";
import { useCallback } from "react";

/** Like useState for the `:id?` of the tab's path, so that each record has an address. */
export function useSelectedId() {
  const navigation = useNavigation();
  const setSelectedId = useCallback(
    (id) => navigation.setParams({ id }),
    [navigation],
  );
  return [useRoute().params?.id, setSelectedId];
}
