import { createReadStream } from "node:fs";
import { stat } from "node:fs/promises";
import { finished } from "node:stream/promises";
import { OSMTransform } from "osm-pbf-parser-node";

const PROGRESS_STEP_BYTES = 20e6;

/**
 * Streams an .osm.pbf file through `visitElement`: its header, nodes, ways and relations.
 * @param {boolean} options.withTags
 * @param {(percent: number) => void} options.onProgress
 */
export async function scanOsmElements(filePath, options, visitElement) {
  const { size } = await stat(filePath);
  const parser = new OSMTransform({ withTags: options.withTags });
  let byteCount = 0;
  let nextProgressByteCount = 0;
  try {
    // The parser throws instead of emitting errors, which pipe() would not catch.
    for await (const chunk of createReadStream(filePath)) {
      if (byteCount >= nextProgressByteCount) {
        options.onProgress(Math.floor((100 * byteCount) / size));
        nextProgressByteCount += PROGRESS_STEP_BYTES;
      }
      byteCount += chunk.length;
      parser.write(chunk);
      for (let batch = parser.read(); batch; batch = parser.read()) {
        batch.forEach(visitElement);
      }
    }
    await finished(parser.end().resume());
  } catch (error) {
    throw new Error(
      `File is truncated or is not an OpenStreetMap PBF extract (near byte ${byteCount})`,
      { cause: error },
    );
  }
}
