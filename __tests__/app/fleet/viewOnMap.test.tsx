import { screen } from '@testing-library/react-native';

import { inMinutes } from '../../../dev/fixtures/rows';
import { openTab, press, renderApp } from '../../support/app';
import { getCameraStops, loadChart } from '../../support/chart';
import { createVessel, createVesselsReply } from '../../support/vessels';

const WENATCHEE = createVessel();

/** Opens the map from the Wenatchee's 1:00 PM sailing, with `/vessels` returning `reply`. */
async function viewOnMap(reply = createVesselsReply([WENATCHEE])) {
  const app = await renderApp({ feeds: { getVessels: async () => reply } });
  await press(/^Seattle to Bainbridge,/);
  await press(/^1:00/);
  await press('View on map');
  await loadChart();
  return app;
}

test("focuses the sailing's vessel", async () => {
  await viewOnMap();

  expect(screen.getByLabelText('Wenatchee')).toBeOnTheScreen();
  expect(getCameraStops().at(-1)).toMatchObject({ center: [WENATCHEE.lon, WENATCHEE.lat], zoom: 11 });
});

test('a second request clears a filter that hides the vessel', async () => {
  await viewOnMap();
  await press('Edmonds – Kingston', 'radio');
  await openTab('Routes');

  await press('View on map');

  expect(screen.getByLabelText('Wenatchee')).toBeOnTheScreen();
});

test('moves to the current position when an old response is replaced', async () => {
  const app = await viewOnMap(createVesselsReply([createVessel({ lon: -122.5 })], { asOf: inMinutes(-120) }));
  app.services.feeds.getVessels.mockResolvedValue(createVesselsReply([WENATCHEE]));

  await app.advanceTime(0.25);

  expect(getCameraStops()).toMatchObject([
    { center: [-122.5, WENATCHEE.lat] },
    { center: [WENATCHEE.lon, WENATCHEE.lat] },
  ]);
});

test('reports a vessel that is missing from the feed', async () => {
  await viewOnMap(createVesselsReply([createVessel({ id: 32, name: 'Tacoma' })]));

  expect(screen.getByText('That boat is not reporting its position.')).toBeOnTheScreen();
});
