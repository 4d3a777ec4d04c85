/** The towns of `country` whose name has a word that starts with `text`, largest first. */
export const getTownsQuery = (country, text) => ({
  queryKey: ["towns", country, text],
  path: "/towns",
  params: { country, q: text },
  select: ({ items }) => items,
});
