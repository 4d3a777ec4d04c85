/**
 * Fetches every page of a `{items, next}` list.
 * @param {import("./createHttp").RequestOptions} [options]
 */
export async function fetchAllItems(api, path, options = {}) {
  const items = [];
  let cursor = null;
  do {
    const params = { ...options.params, cursor };
    const page = await api.get(path, { ...options, params });
    items.push(...page.items);
    cursor = page.next;
  } while (cursor);
  return items;
}
