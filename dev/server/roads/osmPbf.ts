import { deflateSync } from 'node:zlib';

import type { Point } from '@dockward/core';
import protobuf from 'protobufjs';

/** Ways are connected wherever they share a point. */
export interface OsmWay {
  points: Point[];
  tags: Record<string, string>;
}

/** The format's default granularity is 100 nanodegrees. */
const UNITS_PER_DEGREE = 1e7;

/** The subset of the OpenStreetMap PBF format that a road network needs. */
const SCHEMA_SOURCE = `
  syntax = "proto2";
  message BlobHeader { required string type = 1; required int32 data_size = 3; }
  message Blob { optional int32 raw_size = 2; optional bytes zlib_data = 3; }
  message OSMHeader { repeated string required_features = 4; }
  message OSMData { required StringTable string_table = 1; repeated Group groups = 2; }
  message StringTable { repeated string strings = 1; }
  message Group { repeated Node nodes = 1; repeated Way ways = 3; }
  message Node { required sint64 id = 1; required sint64 lat = 8; required sint64 lon = 9; }
  message Way {
    required int64 id = 1;
    repeated uint32 keys = 2 [packed = true];
    repeated uint32 values = 3 [packed = true];
    repeated sint64 node_id_deltas = 8 [packed = true];
  }
`;
const schema = protobuf.parse(SCHEMA_SOURCE).root.resolveAll();

function encodeMessage(type: string, fields: object): Uint8Array {
  return schema.lookupType(type).encode(fields).finish();
}

function encodeBlock(type: 'OSMHeader' | 'OSMData', fields: object): Buffer {
  const content = encodeMessage(type, fields);
  const blob = encodeMessage('Blob', { rawSize: content.length, zlibData: deflateSync(content) });
  const header = encodeMessage('BlobHeader', { type, dataSize: blob.length });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

/** Encodes `ways` as an `.osm.pbf` file. With `sorted: false` the ids descend, which the tile builder rejects. */
export function encodeOsmPbf(ways: OsmWay[], { firstId = 1, sorted = true } = {}): Buffer {
  const nodesByPosition = new Map<string, { id: number; lat: number; lon: number }>();
  function getNodeId(point: Point): number {
    const lat = Math.round(point.lat * UNITS_PER_DEGREE);
    const lon = Math.round(point.lon * UNITS_PER_DEGREE);
    const node = nodesByPosition.get(`${lat},${lon}`) ?? { id: firstId + nodesByPosition.size, lat, lon };
    nodesByPosition.set(`${lat},${lon}`, node);
    return node.id;
  }

  // The format reserves string index 0.
  const strings = ['', ...new Set(ways.flatMap(({ tags }) => Object.entries(tags).flat()))];
  const wayMessages = ways.map(({ points, tags }, wayIndex) => ({
    id: firstId + wayIndex,
    keys: Object.keys(tags).map((key) => strings.indexOf(key)),
    values: Object.values(tags).map((value) => strings.indexOf(value)),
    nodeIdDeltas: points.map(getNodeId).map((id, index, ids) => id - (ids[index - 1] ?? 0)),
  }));
  const nodes = [...nodesByPosition.values()];
  if (!sorted) nodes.reverse();

  return Buffer.concat([
    encodeBlock('OSMHeader', { requiredFeatures: ['OsmSchema-V0.6'] }),
    encodeBlock('OSMData', { stringTable: { strings }, groups: [{ nodes }, { ways: wayMessages }] }),
  ]);
}
