import { deflateSync } from "node:zlib";
import Pbf from "pbf";

// Field numbers are those of fileformat.proto and osmformat.proto in
// https://wiki.openstreetmap.org/wiki/PBF_Format
const UNITS_PER_DEGREE = 1e7;
const WAY_MEMBER_TYPE = 1;
const GROUP_FIELD_BY_TYPE = { node: 1, way: 3, relation: 4 };

function encodeMessage(writeFields) {
  const message = new Pbf();
  writeFields(message);
  return Buffer.from(message.finish());
}

const toDeltas = (ids) => ids.map((id, index) => id - (ids[index - 1] ?? 0));

function encodeFileBlock(type, content) {
  const blob = encodeMessage((it) =>
    it.writeBytesField(3, deflateSync(content)),
  );
  const header = encodeMessage((message) => {
    message.writeStringField(1, type);
    message.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

const encodeElement = (element, addString) =>
  encodeMessage((message) => {
    const { type, id, tags = {}, lat, lng, nodeIds, wayIds } = element;
    if (type === "node") message.writeSVarintField(1, id);
    else message.writeVarintField(1, id);
    message.writePackedVarint(2, Object.keys(tags).map(addString));
    message.writePackedVarint(3, Object.values(tags).map(addString));
    if (type === "node") {
      message.writeSVarintField(8, Math.round(lat * UNITS_PER_DEGREE));
      message.writeSVarintField(9, Math.round(lng * UNITS_PER_DEGREE));
    } else if (type === "way") {
      message.writePackedSVarint(8, toDeltas(nodeIds));
    } else {
      message.writePackedVarint(
        8,
        Array(wayIds.length).fill(addString("outer")),
      );
      message.writePackedSVarint(9, toDeltas(wayIds));
      message.writePackedVarint(10, Array(wayIds.length).fill(WAY_MEMBER_TYPE));
    }
  });

/**
 * Builds a small .osm.pbf extract.
 * @param {{type, id, tags?, lat?, lng?, nodeIds?, wayIds?}[]} elements
 * @param {Date} extractDate
 */
export function encodeOsmPbf(elements, extractDate) {
  const strings = [""];
  const addString = (text) => strings.push(text) - 1;
  const groups = elements.map((element) =>
    encodeMessage((group) =>
      group.writeBytesField(
        GROUP_FIELD_BY_TYPE[element.type],
        encodeElement(element, addString),
      ),
    ),
  );
  const stringTable = encodeMessage((message) =>
    strings.forEach((text) => message.writeStringField(1, text)),
  );
  const headerBlock = encodeMessage((message) =>
    message.writeVarintField(32, extractDate / 1000),
  );
  const dataBlock = encodeMessage((message) => {
    message.writeBytesField(1, stringTable);
    groups.forEach((group) => message.writeBytesField(2, group));
  });
  return Buffer.concat([
    encodeFileBlock("OSMHeader", headerBlock),
    encodeFileBlock("OSMData", dataBlock),
  ]);
}
