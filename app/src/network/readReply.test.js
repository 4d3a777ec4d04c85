import { API_REPLY_HEADER } from "@portolan/rules/errors.js";
import { readReply } from "./readReply";

const CSV_TYPE = "text/csv";

const createDownload = (chunks) =>
  new Response(ReadableStream.from(chunks), {
    headers: { "Content-Type": CSV_TYPE, [API_REPLY_HEADER]: "1" },
  });

test("a download's chunks are joined in order", async () => {
  const response = createDownload([Uint8Array.of(1, 2), Uint8Array.of(3)]);
  expect(await readReply(response, CSV_TYPE)).toEqual({
    data: Uint8Array.of(1, 2, 3),
  });
});

test("a cut download is refused, although Android's arrayBuffer() returns its start", async () => {
  const firstChunk = Uint8Array.of(1, 2);
  function* generateChunks() {
    yield firstChunk;
    throw new Error("Connection reset");
  }
  const response = createDownload(generateChunks());
  response.arrayBuffer = async () => firstChunk.buffer;

  await expect(readReply(response, CSV_TYPE)).rejects.toThrow(
    "Connection reset",
  );
});
