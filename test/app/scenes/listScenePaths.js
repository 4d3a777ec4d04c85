const readFirstId =
  (path) =>
  async ({ api }) => ({ id: (await api.get(path)).items[0].id });

async function createReport({ api, platform, clock }) {
  const fields = {
    category: "theft",
    severity: 1,
    description: "Bag taken",
    lat: -1.28,
    lng: 36.82,
  };
  return api.post("/reports", {
    ...fields,
    id: platform.createId(),
    createdAt: clock.now(),
  });
}

async function createDocument({ documents, platform }) {
  const id = platform.createId();
  const name = documents.createImageName();
  await documents.save(id, {
    type: "passport",
    number: "",
    expiryDate: "2030-01-01",
    images: [{ name, base64: "/9j/" }],
  });
  return { id, name };
}

async function createPastSession({ tracker }) {
  await tracker.start(5);
  await tracker.stop();
  return tracker.store.getState().trackingSession;
}

/** For each route with parameters, finds or creates a record to show. */
const GET_PARAMS_BY_ROUTE = {
  AlertDetail: readFirstId("/alerts?country=KE"),
  AdminAlerts: readFirstId("/alerts?country=KE"),
  Members: readFirstId("/members"),
  EditMember: readFirstId("/members"),
  Cases: readFirstId("/cases"),
  ClosedCases: readFirstId("/cases?status=closed"),
  LiveMap: readFirstId("/sessions"),
  Whereabouts: () => ({ id: "KE" }),
  RollCalls: readFirstId("/roll-calls"),
  Reports: readFirstId("/reports"),
  MyReport: createReport,
  TripDetail: readFirstId("/trips"),
  TripEditor: readFirstId("/trips"),
  Advice: readFirstId("/sheets?country=KE"),
  Sheet: readFirstId("/sheets?country=KE"),
  DocumentDetail: createDocument,
  DocumentEditor: createDocument,
  DocumentViewer: createDocument,
  PastSession: createPastSession,
};

/** The route's address without its optional parameters, and with them. */
export async function listScenePaths({ name, path }, services) {
  const params = {
    country: "KE",
    ...(await GET_PARAMS_BY_ROUTE[name]?.(services)),
  };
  const fillParams = (pattern) =>
    pattern.replace(/:(\w+)\??/g, (match, key) => {
      if (!params[key])
        throw new Error(`GET_PARAMS_BY_ROUTE.${name} gives no ${key}`);
      return params[key];
    });
  const patterns = new Set([path.replace(/\/:\w+\?/, "")]);
  if (GET_PARAMS_BY_ROUTE[name]) patterns.add(path);
  return [...patterns].map(fillParams);
}
