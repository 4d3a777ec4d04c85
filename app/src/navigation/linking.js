const BASE_PATH = "app";

/** The stack route that holds a role's tabs. */
export const TABS_ROUTE = "Tabs";

const toPathsByName = (routes) =>
  Object.fromEntries(routes.map(({ name, path }) => [name, path]));

/** React Navigation's `linking` option for one role's routes. */
export function createLinking({ tabRoutes, stackRoutes }) {
  const hasTabs = tabRoutes.length > 0;
  return {
    prefixes: ["portolan://"],
    config: {
      path: BASE_PATH,
      // Puts a screen under one opened by its address, so that Back works.
      initialRouteName: hasTabs ? TABS_ROUTE : stackRoutes[0].name,
      screens: {
        ...(hasTabs && { [TABS_ROUTE]: { screens: toPathsByName(tabRoutes) } }),
        ...toPathsByName(stackRoutes),
      },
    },
  };
}

/** Returns what follows the base path in `url`, or null. */
export const getPathFromUrl = (url) => url.split(`/${BASE_PATH}/`)[1] || null;

export const addBasePath = (path) => `/${BASE_PATH}/${path}`;
