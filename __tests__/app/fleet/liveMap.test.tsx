import { terminalById } from '@dockward/core';
import { screen, within } from '@testing-library/react-native';

import { inMinutes } from '../../../dev/fixtures/rows';
import { ApiError } from '../../../src/services/apiClient';
import { openTab, press, renderApp } from '../../support/app';
import {
  emitChartEvent,
  getCameraStops,
  getNativeMap,
  getSourceFeatures,
  loadChart,
  pressVessel,
} from '../../support/chart';
import { createVessel, createVesselsReply } from '../../support/vessels';

const WENATCHEE = createVessel({ lateMin: 7 });
const SPOKANE = createVessel({
  id: 30,
  name: 'Spokane',
  routeId: 'ed-king',
  atDock: true,
  departingTerminalName: 'Edmonds',
  lat: 47.81,
  lon: -122.39,
});
const SAMISH = createVessel({
  id: 69,
  name: 'Samish',
  routeId: null,
  updatedAt: inMinutes(-12),
  nextSailingId: null,
  lat: 48.5,
  lon: -122.7,
});
const CHELAN = createVessel({ id: 2, name: 'Chelan', inService: false, nextSailingId: null, lon: -122.51 });
const FLEET = [CHELAN, SAMISH, SPOKANE, WENATCHEE];
const ERROR_TITLE = 'No live positions';

async function openMap(options) {
  const app = await renderApp({ feeds: { getVessels: async () => createVesselsReply(FLEET) }, ...options });
  await openTab('Map');
  await loadChart();
  return { ...app, getVessels: app.services.feeds.getVessels };
}

const getDrawnVesselIds = () => getSourceFeatures('vessels').map(({ properties }) => properties.vesselId);
const getCard = ({ name }) => within(screen.getByLabelText(name));

describe('refresh', () => {
  test('draws every vessel, on covered routes or not', async () => {
    await openMap();

    expect(getDrawnVesselIds()).toEqual([2, 69, 30, 37]);
  });

  test('polls every 15 seconds', async () => {
    const app = await openMap();

    await app.advanceTime(14 / 60);
    expect(app.getVessels).toHaveBeenCalledTimes(1);

    await app.advanceTime(1 / 60);
    expect(app.getVessels).toHaveBeenCalledTimes(2);
  });

  test('moves a vessel without changing the map, its style or its camera', async () => {
    const app = await openMap();
    const nativeMap = getNativeMap();
    const { mapStyle } = nativeMap.props;
    app.getVessels.mockResolvedValue(createVesselsReply([{ ...WENATCHEE, lon: -122.4, headingDeg: 101 }]));

    await app.advanceTime(0.25);

    expect(getSourceFeatures('vessels')).toMatchObject([
      { geometry: { coordinates: [-122.4, 47.6071] }, properties: { heading: 101 } },
    ]);
    expect(nativeMap).toBeOnTheScreen();
    expect(nativeMap.props.mapStyle).toBe(mapStyle);
    expect(getCameraStops()).toHaveLength(1);
  });
});

describe('vessel card', () => {
  test('shows the route, speed, ETA and lateness of the tapped vessel', async () => {
    await openMap();

    await pressVessel(WENATCHEE.id);

    const card = getCard(WENATCHEE);
    expect(card.getByText('Seattle – Bainbridge')).toBeOnTheScreen();
    expect(card.getByLabelText('Speed, 17.4, knots.')).toBeOnTheScreen();
    expect(card.getByLabelText('ETA, 12:15 PM, in 15 min.')).toBeOnTheScreen();
    expect(card.getByText('Late by 7 min')).toBeOnTheScreen();
  });

  test('shows the age of a stale position in place of speed and ETA', async () => {
    await openMap();

    await pressVessel(SAMISH.id);

    const card = getCard(SAMISH);
    expect(card.getByText('Last seen 12 min ago')).toBeOnTheScreen();
    expect(card.queryByText(/17\.4|12:15/)).toBeNull();
  });

  test('closes when the chart is tapped elsewhere', async () => {
    await openMap();
    await pressVessel(WENATCHEE.id);

    await emitChartEvent('press', { lngLat: [-122.45, 47.7] });

    expect(screen.queryByLabelText(WENATCHEE.name)).toBeNull();
  });

  test('opens the next sailing', async () => {
    await openMap();
    await pressVessel(WENATCHEE.id);

    await press('Next sailing: 1:00 PM from Seattle');

    expect(screen.getByLabelText(/^Odds 98%/)).toBeOnTheScreen();
  });
});

describe('route filter', () => {
  test.each([
    ['Seattle – Bainbridge', WENATCHEE],
    ['Other routes', SAMISH],
  ])('"%s" draws only the vessels in service there', async (name, expected) => {
    await openMap();

    await press(name, 'radio');

    expect(getDrawnVesselIds()).toEqual([expected.id]);
  });

  test('frames the route', async () => {
    await openMap();

    await press('Edmonds – Kingston', 'radio');

    const [kingston, edmonds] = [terminalById(12), terminalById(8)];
    const expected = [kingston.lon, kingston.lat, edmonds.lon, edmonds.lat];
    expect(getCameraStops().at(-1).bounds).toEqual(expected.map((degrees) => expect.closeTo(degrees, 2)));
  });
});

describe("rider's position", () => {
  test.each([
    ['is drawn when known', { lat: 47.7, lon: -122.6 }, [[-122.6, 47.7]]],
    ['is omitted when location is denied', null, []],
    ['is omitted outside the chart', { lat: 47.66, lon: -117.43 }, []],
  ])('%s', async (_name, position, expected) => {
    await openMap({ position });

    expect(getSourceFeatures('rider').map(({ geometry }) => geometry.coordinates)).toEqual(expected);
  });
});

describe('fleet list', () => {
  test('describes each vessel on the chart in one sentence', async () => {
    await openMap();

    await press('List the boats');

    for (const name of [
      'Wenatchee, To Seattle, arrives 12:15 PM, Late by 7 min.',
      'Spokane, Docked at Edmonds.',
      'Samish, Last seen 12 min ago.',
      'Chelan, Out of service.',
    ]) {
      expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    }
  });

  test('a row focuses its vessel', async () => {
    await openMap();
    await press('List the boats');

    await press(/^Spokane/);

    expect(getCard(SPOKANE).getByText('At the dock')).toBeOnTheScreen();
    expect(getCameraStops().at(-1).center).toEqual([SPOKANE.lon, SPOKANE.lat]);
  });
});

describe('failures', () => {
  test('a failed request shows an error over the last vessels', async () => {
    const app = await openMap();
    app.getVessels.mockRejectedValue(new ApiError('timeout'));

    await app.advanceTime(0.25);

    expect(screen.getByText(ERROR_TITLE)).toBeOnTheScreen();
    expect(getDrawnVesselIds()).toHaveLength(FLEET.length);
  });

  test('Retry clears the error once the source is healthy', async () => {
    const app = await openMap({ feeds: { getVessels: async () => createVesselsReply(FLEET, { healthy: false }) } });
    app.getVessels.mockResolvedValue(createVesselsReply(FLEET));

    await press('Retry');

    expect(screen.queryByText(ERROR_TITLE)).toBeNull();
  });

  test('offline, the banner gives the time of the positions', async () => {
    const app = await openMap();

    await app.setOnline(false);
    await app.advanceTime(3);

    expect(screen.getByText('Offline — showing data from 12:00 PM')).toBeOnTheScreen();
  });

  test('offline, vessels in service become stale after five minutes', async () => {
    const app = await openMap();

    await app.setOnline(false);
    await app.advanceTime(6);

    expect(getSourceFeatures('vessels').map(({ properties }) => properties.hull)).toEqual([
      'outOfService',
      'stale',
      'stale',
      'stale',
    ]);
  });
});
