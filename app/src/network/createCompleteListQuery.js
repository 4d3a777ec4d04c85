import { fetchAllItems } from "~/network/fetchAllItems";

/**
 * A persisted ApiQuery whose data holds every page of a `{items, next}` list,
 * for the short lists that must be complete offline.
 */
export const createCompleteListQuery = (
  { api, clock },
  { queryKey, path, params },
) => ({
  queryKey,
  isPersisted: true,
  async queryFn({ signal }) {
    const items = await fetchAllItems(api, path, { params, signal });
    return { items, fetchedAt: clock.now().toISOString() };
  },
});
