import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { aBus, aDrive, aSailing, inMinutes } from '../../../dev/fixtures/rows';
import { ApiError } from '../../../src/services/apiClient';
import { flushUpdates, press, renderApp } from '../../support/app';
import { createSailingsFeed, FAVORITE_STATE, openSailingDetail } from '../../support/sailings';

describe('after Transit is tapped on another screen', () => {
  async function selectTransit() {
    const app = await renderApp({ stored: FAVORITE_STATE });
    await press(/^Bainbridge to Seattle,/);
    await press('Transit', 'radio');
    return app;
  }

  test('a favourite names the mode, on the row and to a screen reader', async () => {
    await selectTransit();

    await press('Back');

    expect(screen.getByText('Walk-on, by transit')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Go for the.*Walk-on, by transit/)).toBeOnTheScreen();
  });

  test.each([
    ['2:59 AM', 'Transit', 15 * 60 - 1],
    ['3:00 AM', 'Drive', 15 * 60],
  ])('at %s the mode is %s', async (_time, expectedMode, minutes) => {
    const app = await selectTransit();

    await app.advanceTime(minutes);

    expect(screen.getByRole('radio', { name: expectedMode })).toBeChecked();
  });
});

describe('when the travel time of an earlier boat is unknown', () => {
  const REPLY = { asOf: inMinutes(0), options: [aBus(15, 42)], expired: [] };
  const rejectRequest = () => Promise.reject(new ApiError('timeout'));

  /** Boats leave at 12:05, 12:30 (cancelled), 1:00, 2:00 and 3:00. `respond` answers for those before `untilMinute`. */
  function renderFavorite(respond, untilMinute = 150) {
    const sailings = [5, 30, 60, 120, 180].map((minute) =>
      aSailing({ scheduledDepart: inMinutes(minute), cancelled: minute === 30 }),
    );
    return renderApp({
      stored: { settings: { defaultMode: 'transit' } },
      feeds: {
        ...createSailingsFeed(sailings),
        getTransitOptions: async ({ arriveBy }) => (arriveBy < inMinutes(untilMinute) ? respond() : REPLY),
      },
    });
  }

  test('no later boat is recommended while it loads', async () => {
    let resolveRequest;
    const pendingRequest = new Promise((resolve) => (resolveRequest = resolve));
    await renderFavorite(() => pendingRequest);
    await press('Star Bainbridge to Seattle');
    const loadingCount = screen.queryAllByText('Working out your odds…').length;

    resolveRequest(REPLY);
    await flushUpdates();

    expect(loadingCount).toBe(1);
    expect(screen.getByText('Go for the 1:00 PM')).toBeOnTheScreen();
  });

  test('one Retry on Home repeats every failed request', async () => {
    const { services } = await renderFavorite(rejectRequest);
    await press('Star Bainbridge to Seattle');
    services.feeds.getTransitOptions.mockResolvedValue({ ...REPLY, options: [aBus(60, 90)] });

    await press('Retry');

    expect(screen.getByText('Go for the 2:00 PM')).toBeOnTheScreen();
  });

  test('Sailing Detail offers Retry in place of the next likely boat', async () => {
    const { services } = await renderFavorite(rejectRequest);
    await openSailingDetail('Bainbridge to Seattle', '12:30');
    services.feeds.getTransitOptions.mockResolvedValue(REPLY);

    await press('Retry');

    expect(screen.getByLabelText(/^Next likely boat, Go for the 1:00/)).toBeOnTheScreen();
  });

  test('a boat whose cutoff has passed is skipped', async () => {
    await renderFavorite(rejectRequest, 10);

    await press('Star Bainbridge to Seattle');

    expect(screen.getByText('Go for the 1:00 PM')).toBeOnTheScreen();
  });
});

test('pulling to refresh requests the drive time of a favourite', async () => {
  const { services } = await renderApp({ stored: FAVORITE_STATE });
  services.feeds.getDriveTime.mockResolvedValue(aDrive(25));

  act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await flushUpdates();

  expect(screen.getByText('Leave by 12:05 PM')).toBeOnTheScreen();
});

test.each([
  [true, 1],
  [false, 0],
])('with farSide %p, a favourite has %i warning about driving round the Sound', async (farSide, expectedCount) => {
  await renderApp({ stored: FAVORITE_STATE, feeds: { getDriveTime: async () => aDrive(20, { farSide }) } });

  expect(screen.queryAllByText(/long way round the Sound/)).toHaveLength(expectedCount);
  expect(screen.queryAllByLabelText(/^Go for the.*long way round the Sound/)).toHaveLength(expectedCount);
});

test.each([
  ['2027-01-12T23:00', '2027-01-13T00:55', '12:55 AM'],
  ['2027-01-12T23:00', '2027-01-13T05:05', '5:05 AM tomorrow'],
  ['2027-01-13T01:00', '2027-01-13T05:05', '5:05 AM this morning'],
  ['2027-01-13T01:00', '2027-01-13T13:05', '1:05 PM today'],
  ['2027-01-13T03:30', '2027-01-13T05:05', '5:05 AM'],
  ['2027-01-12T23:00', '2027-01-14T00:55', '12:55 AM on Thu, Jan 14'],
])('at %s the boat of %s reads "%s"', async (now, departure, expectedText) => {
  await renderApp({
    now: `${now}:00-08:00`,
    feeds: createSailingsFeed([aSailing({ scheduledDepart: `${departure}:00-08:00` })]),
  });
  expect(screen.getByText(`Next ${expectedText}`)).toBeOnTheScreen();

  await press('Star Bainbridge to Seattle');

  expect(screen.getByText(`Go for the ${expectedText}`)).toBeOnTheScreen();
});
