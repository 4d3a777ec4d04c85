import { useTranslation } from "react-i18next";
import { Map } from "~/containers/Map/Map";

/** A Map with the pin of the report being written, when it has a `position`. */
export function PinMap({ position, ...props }) {
  const { t } = useTranslation();
  const marker = {
    ...position,
    id: "pin",
    name: t("reports.position.marker"),
    icon: "exclamation-thick",
    tone: "assistance",
  };
  return <Map markers={position ? [marker] : []} {...props} />;
}
