import {
  EMERGENCY_NUMBER_SOURCE,
  getEmergencyNumbers,
} from "@portolan/rules/countries/facts.js";
import { useStore } from "zustand";
import { useServices } from "./useServices";

/**
 * A country's emergency numbers: the organisation's correction, else the bundled ones.
 * @param {string|null} country
 * @returns {{numbers: {number: string, service: string|null}[], source: {name: string, date: string}}}
 *   `service` is a key under `sheets.services`, and null in the bundled data
 */
export function useEmergencyNumbers(country) {
  const { store } = useServices().emergencyNumbers;
  const { organisation, corrections } = useStore(store);

  const correction = corrections.find((item) => item.country === country);
  if (correction) {
    const [date] = correction.updatedAt.split("T");
    return {
      numbers: correction.numbers,
      source: { name: organisation.name, date },
    };
  }

  const bundledNumbers = country ? getEmergencyNumbers(country) : [];
  return {
    numbers: bundledNumbers.map((number) => ({ number, service: null })),
    source: EMERGENCY_NUMBER_SOURCE,
  };
}
