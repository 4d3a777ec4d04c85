import { createContext } from "react";

/** The role's tab routes, inside a tab screen; null inside a stack screen. */
export const TabsContext = createContext(null);
