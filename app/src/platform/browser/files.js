const openCache = () => caches.open("files");
const toPath = (name) => `/files/${encodeURIComponent(name)}`;
const toName = (request) => decodeURIComponent(request.url.split("/").pop());
const readBytes = async (response) =>
  new Uint8Array(await response.arrayBuffer());

/** @type {import("../interface").Files} */
export const files = {
  write: async (name, bytes) =>
    (await openCache()).put(toPath(name), new Response(bytes)),
  async read(name) {
    const response = await (await openCache()).match(toPath(name));
    return response ? readBytes(response) : null;
  },
  remove: async (name) => (await openCache()).delete(toPath(name)),
  async listNames() {
    const requests = await (await openCache()).keys();
    return requests.map(toName);
  },
  readTemporary: async (uri) => readBytes(await fetch(uri)),
  removeTemporary: async (uri) => URL.revokeObjectURL(uri),
};
