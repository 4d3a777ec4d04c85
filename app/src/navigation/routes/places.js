import { PlaceEditor } from "~/scenes/Console/PlaceEditor/PlaceEditor";
import { Places } from "~/scenes/Console/Places/Places";
import { PlaceSearch } from "~/scenes/PlaceSearch/PlaceSearch";

export const placesRoutes = [
  {
    name: "Map",
    path: "map",
    roles: ["traveller"],
    getComponent: () => PlaceSearch,
    tab: { icon: "map", labelKey: "places.tab" },
  },
  {
    name: "Places",
    path: "places",
    roles: ["admin"],
    getComponent: () => Places,
  },
  {
    name: "PlaceEditor",
    path: "places/edit/:id?",
    roles: ["admin"],
    getComponent: () => PlaceEditor,
  },
];
