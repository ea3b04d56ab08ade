import { metresBetween, TERMINALS } from '@dockward/core';
import { z } from 'zod';

import { type CameraImage, downloadImage, isAllowedImageUrl } from './cameraImage';
import { createOperatorHttp, type OperatorSettings } from './http';
import { readReply, rowsOf } from './wire';

const LIST_PATH = 'HighwayCameras/HighwayCamerasREST.svc/GetCamerasAsJson';
const TERMINAL_ROAD_NAME = 'Ferries';

/** The farthest approach camera is 3 km from its terminal; the nearest one of an uncovered terminal is 14 km away. */
const MAX_DISTANCE_M = 5_000;

/** Bounds the memory and the requests that a faulty list can cause. No terminal has more than 6. */
const MAX_CAMERAS_PER_TERMINAL = 12;

export interface CameraReport {
  id: string;
  terminalId: number;
  title: string;
  /** The address of the image at the operator. */
  sourceUrl: string;
}

export interface CameraFeed {
  /** The active cameras of the covered terminals. Within a terminal: holding lanes first, then up the approach. */
  listCameras(): Promise<CameraReport[]>;
  /** Resolves to `cached` when the image has not changed. Rejects unless the response is a complete JPEG. */
  fetchImage(sourceUrl: string, cached?: CameraImage): Promise<CameraImage>;
}

const CameraRows = rowsOf(
  z.object({
    CameraID: z.int().positive(),
    Title: z.string().trim().min(1).max(120),
    ImageURL: z.string(),
    IsActive: z.boolean(),
    CameraLocation: z.object({ RoadName: z.string().nullable(), Latitude: z.number(), Longitude: z.number() }),
  }),
);
type CameraRow = z.output<typeof CameraRows>[number];

/** The feed has no terminal id, so a camera belongs to the nearest terminal. */
function findNearestTerminal({ CameraLocation: { Latitude: lat, Longitude: lon } }: CameraRow) {
  return TERMINALS.map((terminal) => ({ terminal, distanceM: metresBetween(terminal, { lat, lon }) })).reduce(
    (nearest, candidate) => (candidate.distanceM < nearest.distanceM ? candidate : nearest),
  );
}

const showsHoldingLanes = ({ Title }: CameraRow) => /\bholding\b/i.test(Title);

function selectTerminalCameras(rows: CameraRow[]): CameraReport[] {
  const candidates = [...new Map(rows.map((row) => [row.CameraID, row])).values()]
    .filter((row) => row.IsActive && row.CameraLocation.RoadName === TERMINAL_ROAD_NAME)
    .map((row) => ({ row, ...findNearestTerminal(row) }))
    .filter(({ distanceM }) => distanceM <= MAX_DISTANCE_M)
    .sort((a, b) => Number(showsHoldingLanes(b.row)) - Number(showsHoldingLanes(a.row)) || a.distanceM - b.distanceM);

  return TERMINALS.flatMap((terminal) =>
    candidates
      .filter((candidate) => candidate.terminal === terminal)
      .slice(0, MAX_CAMERAS_PER_TERMINAL)
      .map(({ row }) => ({
        id: String(row.CameraID),
        terminalId: terminal.id,
        title: row.Title.replace(/^WSF\s+/, ''),
        sourceUrl: row.ImageURL,
      })),
  );
}

export function createCameraFeed(settings: OperatorSettings): CameraFeed {
  const http = createOperatorHttp(settings);
  return {
    async listCameras() {
      const rows = readReply('cameras', CameraRows, await http.traffic(LIST_PATH));
      const cameras = selectTerminalCameras(rows.filter((row) => isAllowedImageUrl(row.ImageURL, settings)));
      if (cameras.length === 0) throw new Error('The cameras reply lists no terminal camera');
      return cameras;
    },
    fetchImage: (sourceUrl, cached) => downloadImage(sourceUrl, cached, settings),
  };
}
