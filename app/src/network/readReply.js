import {
  API_REPLY_HEADER,
  STATUS_BY_ERROR_CODE,
} from "@portolan/rules/errors.js";

/** Reads the stream, since on Android `arrayBuffer()` resolves with the part of a body that arrived before a cut. */
async function readBytes(response) {
  const reader = response.body.getReader();
  const chunks = [];
  let result = await reader.read();
  while (!result.done) {
    chunks.push(result.value);
    result = await reader.read();
  }

  const byteCount = chunks.reduce((sum, chunk) => sum + chunk.length, 0);
  const bytes = new Uint8Array(byteCount);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/**
 * Returns `{data}` or the API's `{error}`; throws when the reply is not ours or not whole.
 * @param {string} [accept] the expected media type, when `data` is to be a Uint8Array
 */
export async function readReply(response, accept) {
  if (!response.ok) {
    const { error } = await response.json();
    if (STATUS_BY_ERROR_CODE[error?.code] === response.status) return { error };
    throw new Error(`Status ${response.status} without an API error`);
  }
  if (!response.headers.has(API_REPLY_HEADER)) {
    throw new Error(`Status ${response.status} without ${API_REPLY_HEADER}`);
  }
  if (!accept) return { data: await response.json() };
  if (!response.headers.get("Content-Type")?.startsWith(accept)) {
    throw new Error(`Content-Type is not ${accept}`);
  }
  return { data: await readBytes(response) };
}
