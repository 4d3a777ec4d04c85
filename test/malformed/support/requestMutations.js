import fc from "fast-check";
import { applyByteEdits, byteEdits } from "./byteEdits.js";
import { edgeText, forgedCursor, getEdgeJsonForField } from "./edgeValues.js";
import { listKeyPaths, mutateJson } from "./mutateJson.js";

const INVALID_HEADERS = [
  { "Content-Type": "text/plain" },
  { "Content-Type": "application/json; charset=utf-99" },
  { "Content-Type": ";;" },
  { "Content-Encoding": "gzip" },
  { "Content-Encoding": "br" },
  { "Content-Encoding": "unknown" },
  { "Accept-Encoding": "*;q=x" },
  { Authorization: "Bearer e30.e30." },
];

const isFile = (body) => typeof body === "string" || Buffer.isBuffer(body);
const serializeBody = (body) => (isFile(body) ? body : JSON.stringify(body));

const createMutation = (type, fields) =>
  fc.record({ type: fc.constant(type), ...fields });

function listUrlMutations(route, queryNames, foreignId) {
  const encodedText = fc.oneof(
    {
      arbitrary: edgeText.map((text) =>
        encodeURIComponent(text.toWellFormed()),
      ),
      weight: 8,
    },
    fc.constantFrom("%", "%ff", "%ED%A0%80"),
    foreignId,
  );
  const segments = route.split(" ")[1].split("/");
  const parameterIndexes = [...segments.keys()].filter((index) =>
    segments[index].startsWith(":"),
  );
  return [
    ...parameterIndexes.map((index) =>
      createMutation("path", { index: fc.constant(index), text: encodedText }),
    ),
    ...queryNames.map((name) =>
      createMutation("query", {
        name: fc.constant(name),
        text: name === "cursor" ? forgedCursor : encodedText,
        repeatCount: fc.constantFrom(0, 1, 1, 1, 1, 1, 1, 2),
      }),
    ),
  ];
}

function createFieldMutation(fields, keyPath, foreignId) {
  const validValue = keyPath.reduce((value, key) => value[key], fields);
  const json = fc.oneof(
    { arbitrary: getEdgeJsonForField(keyPath.at(-1), validValue), weight: 10 },
    foreignId.map((id) => JSON.stringify(id)),
    foreignId.map((id) => JSON.stringify([id, id])),
    fc.constant(null),
  );
  return createMutation("field", { keyPath: fc.constant(keyPath), json });
}

function listBodyMutations(body, bodyNames, foreignId) {
  const fields = {
    ...Object.fromEntries(bodyNames.map((name) => [name, null])),
    ...(!isFile(body) && body),
  };
  return [
    createMutation("bytes", { edits: byteEdits }),
    ...listKeyPaths(fields).map((keyPath) =>
      createFieldMutation(fields, keyPath, foreignId),
    ),
  ];
}

/**
 * Lists one arbitrary for each part of `request` that can be malformed.
 * @param {{query: string[], body: string[]}} inputNames the fields that the route reads
 * @param {string[]} foreignIds ids of another organisation's records
 */
export function listMutations(route, request, inputNames, foreignIds) {
  const foreignId = fc.constantFrom(...foreignIds);
  return [
    createMutation("headers", { headers: fc.constantFrom(...INVALID_HEADERS) }),
    ...listUrlMutations(route, inputNames.query, foreignId),
    ...(request.method === "GET"
      ? []
      : listBodyMutations(request.body, inputNames.body, foreignId)),
  ];
}

const CHANGE_GETTER_BY_TYPE = {
  headers: (request, { headers }) => ({ headers }),
  bytes: ({ body = {} }, { edits }) => ({
    body: applyByteEdits(serializeBody(body), edits),
  }),
  field: ({ body }, { keyPath, json }) => ({
    body: mutateJson(body, keyPath, json),
  }),
  path: ({ path }, { index, text }) => ({
    path: path.split("/").with(index, text).join("/"),
  }),
  query({ path }, { name, text, repeatCount }) {
    const [pathname, query] = path.split("?");
    const otherParameters = new URLSearchParams(query);
    otherParameters.delete(name);
    const parameters = `&${name}=${text}`.repeat(repeatCount);
    return { path: `${pathname}?${otherParameters}${parameters}` };
  },
};

/** Sends `request` as `client`, changed by a value of one of listMutations. */
export function sendMutatedRequest(client, request, mutation) {
  const {
    path = request.path,
    body = serializeBody(request.body),
    headers,
  } = CHANGE_GETTER_BY_TYPE[mutation.type](request, mutation);
  return client.request(request.method, path, body, {
    "Content-Type": "application/json",
    ...request.headers,
    ...headers,
  });
}
