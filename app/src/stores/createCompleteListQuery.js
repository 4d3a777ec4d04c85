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
    const items = [];
    let cursor = null;
    do {
      const page = await api.get(path, {
        params: { ...params, cursor },
        signal,
      });
      items.push(...page.items);
      cursor = page.next;
    } while (cursor);
    return { items, fetchedAt: clock.now().toISOString() };
  },
});
