import { useQuery } from "@tanstack/react-query";
import { useApiPages } from "~/hooks/useApiPages";
import { useServices } from "~/hooks/useServices";

const SESSIONS_QUERY = {
  queryKey: ["tracking", "sessions"],
  path: "/me/sessions",
  staleTime: 0,
};

function mergeStoppedSessions(localSessions, serverSessions) {
  const sessionsById = new Map(
    [...localSessions, ...serverSessions]
      .filter((session) => session.stoppedAt)
      .map((session) => [session.id, session]),
  );
  return [...sessionsById.values()].sort(
    (a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt),
  );
}

/** A paged query of stopped sessions: the server's, and those that this phone has not sent yet. */
export function usePastSessions() {
  const { tracker } = useServices();
  const serverQuery = useApiPages(SESSIONS_QUERY);
  const { data: localSessions = [] } = useQuery({
    queryKey: ["tracking", "localSessions"],
    queryFn: () => tracker?.listStoppedSessions() ?? [],
    staleTime: 0,
  });
  const hasData = serverQuery.data !== undefined || localSessions.length > 0;
  return {
    ...serverQuery,
    data: hasData
      ? mergeStoppedSessions(localSessions, serverQuery.data ?? [])
      : undefined,
  };
}
