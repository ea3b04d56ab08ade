import { FRAME_COUNT, type Scene } from './imageFiles';
import { chance } from '../../random';

const WIDTH = 640;
const HEIGHT = 400;
const HORIZON_Y = 92;
const FOCAL_LENGTH = 620;

const LANE_WIDTH_M = 3.2;
const CAR_SPACING_M = 6.2;
const NEAREST_M = 12;

const CAR_COLORS = ['#eef0f2', '#c3c9cf', '#8d969f', '#2b3138', '#a92f2a', '#27558f', '#f4f4f0', '#3f6b55', '#c9b48a'];
const TREE_COLORS = ['#24452f', '#2d5439', '#38613f'];

/** Distances are in metres from the camera. Queues start at `stopLineM` and grow towards it. */
const LAYOUTS = {
  holding: { laneCount: 8, queueLaneCount: 8, cameraHeightM: 12, stopLineM: 76, shoreM: 88 },
  approach: { laneCount: 3, queueLaneCount: 2, cameraHeightM: 7.5, stopLineM: 68, shoreM: 420 },
};

/** Metres to the right of the road's centre, above the ground, and away from the camera. */
type Point3 = [x: number, y: number, z: number];
type DrawPolygon = (fill: string, points: Point3[]) => string;
type Range = [min: number, max: number];

const createIndexes = (length: number) => Array.from({ length }, (_, index) => index);
const pickColor = (colors: string[], ...keys: number[]) => colors[Math.floor(chance(...keys) * colors.length)] ?? '';

function createProjection(cameraX: number, cameraHeightM: number): DrawPolygon {
  const vanishingX = WIDTH / 2 + cameraX * 15;
  return (fill, points) => {
    const projected = points.map(([x, y, z]) => [
      vanishingX + (FOCAL_LENGTH * (x - cameraX)) / z,
      HORIZON_Y + (FOCAL_LENGTH * (cameraHeightM - y)) / z,
    ]);
    return `<polygon fill="${fill}" points="${projected.join(' ')}"/>`;
  };
}

function drawHorizontalFace(draw: DrawPolygon, fill: string, [x0, x1]: Range, [z0, z1]: Range, y = 0): string {
  return draw(fill, [
    [x0, y, z0],
    [x1, y, z0],
    [x1, y, z1],
    [x0, y, z1],
  ]);
}

function drawFrontFace(draw: DrawPolygon, fill: string, [x0, x1]: Range, [y0, y1]: Range, z: number): string {
  return draw(fill, [
    [x0, y0, z],
    [x1, y0, z],
    [x1, y1, z],
    [x0, y1, z],
  ]);
}

function drawBox(draw: DrawPolygon, sideFill: string, topFill: string, xs: Range, ys: Range, zs: Range): string {
  const drawSides = (fill: string) =>
    xs.map((x) =>
      draw(fill, [
        [x, ys[0], zs[0]],
        [x, ys[0], zs[1]],
        [x, ys[1], zs[1]],
        [x, ys[1], zs[0]],
      ]),
    );
  return [
    ...[sideFill, '#00000045'].flatMap(drawSides),
    ...[sideFill, '#00000022'].map((fill) => drawFrontFace(draw, fill, xs, ys, zs[0])),
    drawHorizontalFace(draw, topFill, xs, zs, ys[1]),
  ].join('');
}

function drawCar(draw: DrawPolygon, x: number, z: number, color: string): string {
  const cabinStart = z + (chance(x, z) < 0.5 ? 0.2 : 0.9);
  return [
    drawHorizontalFace(draw, '#00000055', [x - 1.05, x + 1.25], [z - 0.3, z + 4.4]),
    ...[x - 0.88, x + 0.58].map((left) => drawFrontFace(draw, '#14171a', [left, left + 0.3], [0, 0.3], z + 0.2)),
    drawBox(draw, color, color, [x - 0.92, x + 0.92], [0.25, 0.92], [z, z + 4.4]),
    drawBox(draw, '#33465a', color, [x - 0.78, x + 0.78], [0.92, 1.42], [cabinStart, z + 2.9]),
    ...[x - 0.86, x + 0.5].map((left) => drawFrontFace(draw, '#d8322a', [left, left + 0.36], [0.62, 0.8], z)),
  ].join('');
}

function drawFerry(draw: DrawPolygon, z: number): string {
  return [
    drawFrontFace(draw, '#f5f7f6', [-11, 11], [0, 9], z),
    drawFrontFace(draw, '#17694a', [-11.4, 11.4], [0, 1.6], z),
    drawFrontFace(draw, '#17694a', [-11.4, 11.4], [5.4, 6], z),
    drawFrontFace(draw, '#1d262e', [-4, 4], [0, 4.8], z),
    ...createIndexes(9).map((index) =>
      drawFrontFace(draw, '#33465a', [index * 2.3 - 10, index * 2.3 - 8.4], [6.8, 8.1], z),
    ),
    drawFrontFace(draw, '#17694a', [-1.2, 1.2], [11, 13.6], z),
    drawFrontFace(draw, '#f5f7f6', [-4.5, 4.5], [9, 11.6], z),
    drawFrontFace(draw, '#33465a', [-4, 4], [10.1, 11], z),
  ].join('');
}

function drawTollbooths(draw: DrawPolygon, halfWidthM: number, z: number): string {
  const booths = [-halfWidthM, -LANE_WIDTH_M / 2, LANE_WIDTH_M / 2, halfWidthM].map((x) =>
    drawBox(draw, '#e9e6dc', '#e9e6dc', [x - 0.45, x + 0.45], [0, 4], [z, z + 3]),
  );
  return (
    booths.join('') + drawBox(draw, '#1f7d59', '#cfd6d4', [-halfWidthM - 1, halfWidthM + 1], [4, 4.9], [z - 1, z + 5])
  );
}

function drawTrees(draw: DrawPolygon, halfWidthM: number, viewIndex: number): string[] {
  return createIndexes(70).flatMap((index) => {
    const x = (index % 2 ? 1 : -1) * (halfWidthM + 6 + 26 * chance(viewIndex, index, 'x'));
    const z = 150 - index * 1.7;
    const fill = pickColor(TREE_COLORS, viewIndex, index);
    return createIndexes(4).map((tier) => {
      const [radius, base] = [2.6 - tier * 0.5, tier * 2];
      return draw(fill, [
        [x - radius, base, z],
        [x + radius, base, z],
        [x, base + 4, z],
      ]);
    });
  });
}

/** Far cars and outer lanes are drawn first, so that nearer ones cover them. */
function drawQueues(draw: DrawPolygon, cameraX: number, { kind, viewIndex, frameIndex }: Scene): string[] {
  const { laneCount, queueLaneCount, stopLineM } = LAYOUTS[kind];
  const laneCapacity = Math.floor((stopLineM - NEAREST_M) / CAR_SPACING_M);
  const occupancy = 0.55 + (0.35 * frameIndex) / (FRAME_COUNT - 1);
  return createIndexes(Math.round(occupancy * queueLaneCount * laneCapacity))
    .map((index) => ({
      x: (laneCount / 2 - Math.floor(index / laneCapacity) - 0.55) * LANE_WIDTH_M + 0.3 * chance(index, 'x'),
      z: stopLineM - ((index % laneCapacity) + 1) * CAR_SPACING_M + chance(index, 'z'),
      color: pickColor(CAR_COLORS, viewIndex, index),
    }))
    .sort((a, b) => b.z + Math.abs(b.x - cameraX) - (a.z + Math.abs(a.x - cameraX)))
    .map(({ x, z, color }) => drawCar(draw, x, z, color));
}

function drawRidge(fill: string, maxHeight: number, viewIndex: number): string {
  const peaks = createIndexes(17).map((index) => [
    index * (WIDTH / 16),
    HORIZON_Y - maxHeight * (0.5 + 0.5 * chance(fill, viewIndex, index)),
  ]);
  return `<polygon fill="${fill}" points="0,${HORIZON_Y + 1} ${peaks.join(' ')} ${WIDTH},${HORIZON_Y + 1}"/>`;
}

/** An SVG of queued cars in perspective, as a pole-mounted terminal camera sees them. */
export function drawScene(scene: Scene): string {
  const { laneCount, cameraHeightM, stopLineM, shoreM } = LAYOUTS[scene.kind];
  const halfWidthM = (laneCount * LANE_WIDTH_M) / 2;
  const cameraX = (scene.viewIndex - 0.9) * halfWidthM * 0.7;
  const draw = createProjection(cameraX, cameraHeightM);
  const isHolding = scene.kind === 'holding';

  const shapes = [
    '<linearGradient id="sky" x2="0" y2="1"><stop stop-color="#8fb8dc"/><stop offset="1" stop-color="#e3edf3"/></linearGradient>',
    `<rect width="${WIDTH}" height="${HEIGHT}" fill="#4f7f9f"/>`,
    `<rect width="${WIDTH}" height="${HORIZON_Y}" fill="url(#sky)"/>`,
    drawRidge('#a9bfd2', 44, scene.viewIndex),
    drawRidge('#55766f', 14, scene.viewIndex),
    drawHorizontalFace(
      draw,
      isHolding ? '#a3a59f' : '#66834f',
      isHolding ? [-halfWidthM - 3, halfWidthM + 3] : [-400, 400],
      [NEAREST_M, shoreM],
    ),
    drawHorizontalFace(draw, '#5a5f65', [-halfWidthM - 0.5, halfWidthM + 0.5], [NEAREST_M, shoreM]),
    ...createIndexes(laneCount + 1)
      .map((index) => index * LANE_WIDTH_M - halfWidthM)
      .map((x) => drawHorizontalFace(draw, '#e8e8e0', [x - 0.07, x + 0.07], [NEAREST_M, stopLineM])),
    ...(isHolding
      ? [drawHorizontalFace(draw, '#6c7177', [-4, 4], [shoreM, shoreM + 18]), drawFerry(draw, shoreM + 18)]
      : [...drawTrees(draw, halfWidthM, scene.viewIndex), drawTollbooths(draw, halfWidthM, stopLineM)]),
    ...drawQueues(draw, cameraX, scene),
  ];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${shapes.join('')}</svg>`;
}
