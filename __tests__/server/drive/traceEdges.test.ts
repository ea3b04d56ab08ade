import { decodePolyline } from '../../../server/drive/valhalla/polyline';
import { traceEdges } from '../../../server/drive/valhalla/traceEdges';

// The example of the encoded polyline specification, read at six decimals.
const SHAPE = '_p~iF~ps|U_ulLnnqC_mqNvxq`@';
const POINTS = [
  { lat: 3.85, lon: -12.02 },
  { lat: 4.07, lon: -12.095 },
  { lat: 4.3252, lon: -12.6453 },
];
const LEG = { shape: SHAPE, summary: { time: 600, length: 10 } };

function traceOneEdge(fields) {
  const edge = {
    length: 4,
    road_class: 'motorway',
    use: 'road',
    begin_shape_index: 0,
    end_shape_index: 1,
    end_node: { elapsed_time: 180 },
    ...fields,
  };
  return traceEdges({ traceAttributes: async () => ({ shape: SHAPE, edges: [edge] }) }, LEG);
}

test('decodes a polyline', () => {
  expect(decodePolyline(SHAPE)).toEqual(POINTS);
});

test('reads route numbers from the names of an edge', async () => {
  const [edge] = await traceOneEdge({ names: ['15th Avenue West', 'I 5', 'SR 520', 'WA 99 North', 'US 2'] });
  expect(edge.routeNumbers).toEqual([5, 520, 99, 2]);
});

test.each([
  ['motorway', 'road', 'motorway'],
  ['trunk', 'road', 'trunk'],
  ['motorway', 'ramp', 'street'],
  ['primary', 'road', 'street'],
])('an edge of class %s and use %s is a %s', async (roadClass, use, expected) => {
  const [edge] = await traceOneEdge({ road_class: roadClass, use });
  expect(edge.roadClass).toBe(expected);
});

test('keeps the totals of a partly matched route', async () => {
  expect(await traceOneEdge()).toMatchObject([
    { lengthKm: 4, freeFlowMin: 3 },
    { lengthKm: 6, freeFlowMin: 7 },
  ]);
});

test('keeps the totals of a route that cannot be matched', async () => {
  const actor = { traceAttributes: () => Promise.reject(new Error('No match')) };
  expect(await traceEdges(actor, LEG)).toMatchObject([{ shape: POINTS, lengthKm: 10, freeFlowMin: 10 }]);
});
