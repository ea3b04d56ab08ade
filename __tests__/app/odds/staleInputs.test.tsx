import { screen } from '@testing-library/react-native';

import { createFixtureFeeds } from '../../../dev/fixtures/feeds';
import { POULSBO } from '../../../dev/fixtures/places';
import { inMinutes } from '../../../dev/fixtures/rows';
import { renderApp } from '../../support/app';
import { openSailingDetail } from '../../support/sailings';

test.each([
  ['transit', 15, 1],
  ['transit', 16, 0],
  ['drive', 16, 1],
])('a saved %s prediction, after %i minutes offline, gives %i odds', async (defaultMode, minutes, expectedCount) => {
  // The leave-by is 12:15 by transit and 12:10 by car.
  const app = await renderApp({ stored: { settings: { defaultMode } } });
  await openSailingDetail('Seattle to Bainbridge', '1:00');
  await app.setOnline(false);
  await app.setPosition({ ...POULSBO, lat: POULSBO.lat + 0.005 });

  await app.advanceTime(minutes);

  expect(screen.queryAllByLabelText(/^Odds \d+%/)).toHaveLength(expectedCount);
});

test.each([
  [5, 0],
  [6, 1],
])('bulletins that are %i minutes old give %i "Not live" note', async (minutes, expectedCount) => {
  async function getSailings(query) {
    const reply = await createFixtureFeeds().getSailings(query);
    reply.sources.bulletins.fetchedAt = inMinutes(-minutes);
    return reply;
  }
  await renderApp({ feeds: { getSailings } });

  await openSailingDetail('Seattle to Bainbridge', '1:00');

  expect(screen.queryAllByText(/^Not live: from data/)).toHaveLength(expectedCount);
});
