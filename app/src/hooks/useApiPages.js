import { useInfiniteQuery } from "@tanstack/react-query";
import { useQueryOptions } from "./useApiQuery";

const listItems = ({ pages }) => pages.flatMap((page) => page.items);

/** A `select` that also keeps the first page's other fields, such as `fetchedAt`. */
export const mergePages = (data) => ({
  ...data.pages[0],
  items: listItems(data),
});

/** Like useApiQuery for a `{items, next}` list; `data` is the items of all loaded pages. */
export const useApiPages = (query) =>
  useInfiniteQuery({
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    select: listItems,
    ...useQueryOptions(query),
  });
