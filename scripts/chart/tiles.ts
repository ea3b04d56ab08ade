import type { FeatureCollection } from 'geojson';
import GeoJSONVT from 'geojson-vt';
import { zxyToTileId } from 'pmtiles';
import { BufferWriter, Compression, S2PMTilesWriter, TileType } from 's2-pmtiles';
import vtPbf from 'vt-pbf';

import { buildCompassRose } from './compassRose';
import { readLayer } from './layers';
import { CHART_BOUNDS, TILE_ZOOM } from '../../src/map/constants';

const SOURCE_LAYERS = ['shore_bands', 'land', 'lakes', 'graticule', 'ferry_routes', 'docks', 'terminals', 'names'];

/** Byte offset of the bounds in a PMTiles v3 header: four little-endian int32 values, in degrees × 1e7. */
const HEADER_BOUNDS_OFFSET = 102;

/** Features appear this many levels before their `minzoom`. A phone frames the covered routes just below zoom 9. */
const MIN_ZOOM_OFFSET = 1;

type TileAddress = [zoom: number, x: number, y: number];
type EncoderLayers = Parameters<typeof vtPbf.fromGeojsonVt>[0];
type ArchiveMetadata = Parameters<S2PMTilesWriter['commit']>[0];

function getTileColumn(lon: number, zoom: number): number {
  return Math.floor(((lon + 180) / 360) * 2 ** zoom);
}

function getTileRow(lat: number, zoom: number): number {
  return Math.floor(((1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) / 2) * 2 ** zoom);
}

/** Every tile that intersects `CHART_BOUNDS`, in tile id order, which makes the archive clustered. */
function listTileAddresses(): TileAddress[] {
  const [west, south, east, north] = CHART_BOUNDS;
  const addresses: TileAddress[] = [];
  for (let zoom: number = TILE_ZOOM.min; zoom <= TILE_ZOOM.max; zoom++) {
    for (let x = getTileColumn(west, zoom); x <= getTileColumn(east, zoom); x++) {
      for (let y = getTileRow(north, zoom); y <= getTileRow(south, zoom); y++) addresses.push([zoom, x, y]);
    }
  }
  return addresses.sort((a, b) => zxyToTileId(...a) - zxyToTileId(...b));
}

/** Encodes one vector tile, without the features whose `minzoom` property is too high for it. */
function encodeTile(indexes: Map<string, GeoJSONVT>, [zoom, x, y]: TileAddress): Uint8Array {
  const tileLayers: Record<string, unknown> = {};
  for (const [name, index] of indexes) {
    const features = index
      .getTile(zoom, x, y)
      ?.features.filter(({ tags }) => Number(tags?.minzoom ?? 0) <= zoom + MIN_ZOOM_OFFSET);
    if (features?.length) tileLayers[name] = { features };
  }
  // @types/vt-pbf declares each layer as a tile index, but the encoder takes a tile.
  return vtPbf.fromGeojsonVt(tileLayers as EncoderLayers, { version: 2 });
}

/** A gzip-compressed PMTiles archive of the source layers. The output is deterministic. */
export async function buildTileArchive(): Promise<Uint8Array> {
  const layers: Record<string, FeatureCollection> = {
    ...Object.fromEntries(SOURCE_LAYERS.map((name) => [name, readLayer(name)])),
    compass_rose: buildCompassRose(),
  };
  const indexes = new Map(
    Object.entries(layers).map(([name, layer]) => [
      name,
      new GeoJSONVT(layer, { maxZoom: TILE_ZOOM.max, tolerance: 1.5 }),
    ]),
  );

  const output = new BufferWriter();
  const writer = new S2PMTilesWriter(output, TileType.Pbf, Compression.Gzip);
  for (const address of listTileAddresses()) await writer.writeTileXYZ(...address, encodeTile(indexes, address));

  // Plain TileJSON. The writer's metadata type requires a `scheme` key, which MapLibre Native fails to load.
  const metadata = { name: 'Dockward chart', vector_layers: Object.keys(layers).map((id) => ({ id, fields: {} })) };
  await writer.commit(metadata as ArchiveMetadata);

  // The writer leaves the bounds at zero, and renderers request no tile outside them.
  const archive = Buffer.from(output.commit());
  CHART_BOUNDS.forEach((degrees, index) =>
    archive.writeInt32LE(Math.round(degrees * 1e7), HEADER_BOUNDS_OFFSET + index * 4),
  );
  return archive;
}
