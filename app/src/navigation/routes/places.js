import { PlaceEditor } from "~/scenes/Console/PlaceEditor/PlaceEditor";
import { Places } from "~/scenes/Console/Places/Places";
import { PlaceSearch } from "~/scenes/PlaceSearch/PlaceSearch";

export const placesRoutes = [
  {
    name: "Map",
    path: "map",
    roles: ["traveller"],
    component: PlaceSearch,
    tab: { icon: "map", labelKey: "places.tab" },
  },
  { name: "Places", path: "places", roles: ["admin"], component: Places },
  {
    name: "PlaceEditor",
    path: "places/edit/:id?",
    roles: ["admin"],
    component: PlaceEditor,
  },
];
