import { createContext, useContext } from "react";

export const ServicesContext = createContext(null);

/** The services that createServices built. */
export const useServices = () => useContext(ServicesContext);
