import { QueryCache, QueryClient, useQuery } from "@tanstack/react-query";
import { useServices } from "~/hooks/useServices";

// Apart from the server cache, which is cleared at sign-out.
const routeClient = new QueryClient({
  queryCache: new QueryCache({ onError: (error) => console.warn(error) }),
});

/**
 * A query of getRoleRoutes(role). Scenes load after the first render, so that
 * neither Sign-in nor a background task waits for them. In a browser they are a
 * download, which can fail.
 */
export function useRoleRoutes(role) {
  const { platform } = useServices();
  return useQuery(
    {
      queryKey: [role],
      queryFn: async () => (await platform.loadRoutes()).getRoleRoutes(role),
      networkMode: "always",
      retry: false,
      staleTime: Infinity,
      gcTime: Infinity,
    },
    routeClient,
  );
}
