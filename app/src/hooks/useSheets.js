import { ALL_COUNTRIES, localizeSheet } from "@portolan/rules/sheets.js";
import { useQueries } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useServices } from "./useServices";

/**
 * The sheets of `countries` and the general ones, in the reader's language.
 * @param {string[]} countries
 * @returns {{sheets: object[]|null, fetchedAt?: string, error?: Error, refetch: () => void}}
 *   `sheets` is null until one country has loaded; `error` is that of a country
 *   with no offline copy; `fetchedAt` is that of the oldest copy
 */
export function useSheets(countries) {
  const { i18n } = useTranslation();
  const { serverCache, sheets } = useServices();
  const queries = useQueries({
    queries: countries.map((country) =>
      serverCache.toQueryOptions(sheets.getQuery(country)),
    ),
  });

  const lists = queries
    .flatMap((query) => query.data ?? [])
    .sort((a, b) => Date.parse(a.fetchedAt) - Date.parse(b.fetchedAt));
  // Every list repeats the general sheets, so only the newest list's are kept.
  const newestList = lists.at(-1);
  const items = lists
    .flatMap((list) =>
      list.items.filter(
        (sheet) => list === newestList || sheet.country !== ALL_COUNTRIES,
      ),
    )
    .map((sheet) => localizeSheet(sheet, i18n.language));

  return {
    sheets: lists.length > 0 ? items : null,
    fetchedAt: lists[0]?.fetchedAt,
    error: queries.find((query) => query.isLoadingError)?.error,
    refetch: () => queries.forEach((query) => query.refetch()),
  };
}

/** Like useSheets, for every country. */
export const useAllSheets = () => useSheets([null]);
