import { DIRECTIONS } from '@dockward/core';
import { screen } from '@testing-library/react-native';

import { createFixtureFeeds } from '../../../dev/fixtures/feeds';
import { aSailing, inMinutes } from '../../../dev/fixtures/rows';
import { ApiError } from '../../../src/services/apiClient';
import { press, renderApp } from '../../support/app';
import { createSailingsFeed, FAVORITE_STATE } from '../../support/sailings';

/** In every direction: three boats this evening, and one at 7:00 AM tomorrow. */
const SAILINGS = [400, 460, 520, 19 * 60].flatMap((minute) =>
  DIRECTIONS.map(({ from, to }) =>
    aSailing({ scheduledDepart: inMinutes(minute), departTerminalId: from.id, arriveTerminalId: to.id }),
  ),
);

function listTomorrowRequests({ services }) {
  return services.feeds.getSailings.mock.calls
    .filter(([{ date }]) => date === '2027-01-13')
    .map(([{ route }]) => route);
}

describe("tomorrow's timetable", () => {
  const feeds = createSailingsFeed(SAILINGS);

  test('shows for a favourite on the next morning, offline', async () => {
    const app = await renderApp({ stored: FAVORITE_STATE, feeds });

    await app.setOnline(false);
    await app.advanceTime(18 * 60);

    expect(screen.getAllByLabelText(/^Seattle to Bainbridge, Next 7:00/)).toHaveLength(2);
    expect(screen.queryByText('Sailings unavailable')).toBeNull();
  });

  test('is requested once a day, for favourite routes only', async () => {
    const app = await renderApp({ stored: FAVORITE_STATE, feeds });

    await app.advanceTime(1);
    await app.advanceTime(180);

    expect(listTomorrowRequests(app)).toEqual(['sea-bi']);
  });

  test('is requested again after a failure', async () => {
    const app = await renderApp({ feeds });
    app.services.feeds.getSailings.mockRejectedValueOnce(new ApiError('timeout'));
    await press('Star Seattle to Bainbridge');

    await app.advanceTime(5);

    expect(listTomorrowRequests(app)).toEqual(['sea-bi', 'sea-bi']);
  });
});

test('Home reports an unhealthy timetable on any route', async () => {
  async function getSailings(query) {
    const reply = await createFixtureFeeds().getSailings(query);
    reply.sources.timetable.healthy = query.route !== 'ed-king';
    return reply;
  }

  await renderApp({ feeds: { getSailings } });

  expect(screen.getByText('The timetable is not updating')).toBeOnTheScreen();
});
