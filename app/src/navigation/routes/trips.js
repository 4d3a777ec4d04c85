import { Advice } from "~/scenes/Console/Advice/Advice";
import { EmergencyNumberEditor } from "~/scenes/Console/EmergencyNumberEditor/EmergencyNumberEditor";
import { SheetEditor } from "~/scenes/Console/SheetEditor/SheetEditor";
import { CountryAdvice } from "~/scenes/CountryAdvice/CountryAdvice";
import { Sheet } from "~/scenes/Sheet/Sheet";
import { TripDetail } from "~/scenes/TripDetail/TripDetail";
import { TripEditor } from "~/scenes/TripEditor/TripEditor";
import { Trips } from "~/scenes/Trips/Trips";

export const tripsRoutes = [
  {
    name: "Trips",
    path: "trips",
    roles: ["traveller"],
    getComponent: () => Trips,
    tab: { icon: "bag-suitcase", labelKey: "trips.tab" },
  },
  {
    name: "TripDetail",
    path: "trips/:id",
    roles: ["traveller"],
    getComponent: () => TripDetail,
  },
  {
    name: "TripEditor",
    path: "trip-editor/:id?",
    roles: ["traveller"],
    getComponent: () => TripEditor,
  },
  {
    name: "CountryAdvice",
    path: "countries/:country",
    roles: ["traveller"],
    getComponent: () => CountryAdvice,
  },
  {
    name: "Sheet",
    path: "countries/:country/sheets/:id",
    roles: ["traveller"],
    getComponent: () => Sheet,
  },
  {
    name: "Advice",
    path: "advice/:id?",
    roles: ["admin"],
    getComponent: () => Advice,
    tab: { icon: "book-open", labelKey: "sheets.title" },
  },
  {
    name: "SheetEditor",
    path: "sheet-editor/:id?",
    roles: ["admin"],
    getComponent: () => SheetEditor,
  },
  {
    name: "EmergencyNumberEditor",
    path: "emergency-numbers/:country",
    roles: ["admin"],
    getComponent: () => EmergencyNumberEditor,
  },
];
