import { screen } from '@testing-library/react-native';

import { aBus as createBus, aSailing, delayed, inMinutes } from '../../../dev/fixtures/rows';
import { ApiError } from '../../../src/services/apiClient';
import { openTab, press, renderApp } from '../../support/app';
import { createSailingsFeed } from '../../support/sailings';

const OPTIONS = [createBus(22, 48, '91'), createBus(15, 42), createBus(3, 30, '333')];

const createReply = (fields = {}) => ({ asOf: inMinutes(0), options: OPTIONS, expired: [], ...fields });
const getCheckedLabel = () => screen.getByRole('radio', { checked: true }).props.accessibilityLabel;

/** Opens Transit Leg for the 1:00 PM sailing from Bainbridge, whose walk-on cutoff is 12:50 PM. */
async function openTransitLeg(reply = createReply(), feeds = {}) {
  const app = await renderApp({
    stored: { settings: { defaultMode: 'transit' } },
    feeds: { getTransitOptions: async () => reply, ...feeds },
  });
  await press(/^Bainbridge to Seattle,/);
  await press(/^1:00\s/);
  await press(/Transit options/);
  return app;
}

test('the latest option with 6 minutes to spare is selected, and reads as sentences', async () => {
  await openTransitLeg();

  expect(getCheckedLabel().replaceAll('\u00a0', ' ')).toBe(
    'Bus 390, leave 12:15 PM, arrive 12:42 PM, Direct, 4 min walk, 8 min to spare. ' +
      '12:15 PM, Walk 4 min to Viking Avenue. ' +
      '12:19 PM, Bus 390, Toward Ferry, Board at Viking Avenue, Get off at Ferry Terminal, 12:42 PM.',
  );
});

test('an option with under 6 minutes to spare says so', async () => {
  await openTransitLeg();

  expect(screen.getByRole('radio', { name: /^Bus 91,.*Only 2\smin to spare/ })).toBeTruthy();
});

test('choosing an option sets the leave-by on Sailing Detail', async () => {
  await openTransitLeg();

  await press(/^Bus 333,/, 'radio');
  await press('Back');

  expect(screen.getByLabelText(/^Leave by 12:03\sPM/)).toBeTruthy();
});

test('a chosen option whose time has passed gives way to the next', async () => {
  const app = await openTransitLeg();
  await press(/^Bus 333,/, 'radio');

  await app.advanceTime(4);

  expect(screen.getAllByRole('radio')).toHaveLength(2);
  expect(getCheckedLabel()).toMatch(/^Bus 390,/);
});

test('with no option left the screen says "No connection in time"', async () => {
  const app = await openTransitLeg();

  await app.advanceTime(23);

  expect(screen.getByText('No connection in time')).toBeTruthy();
});

test('a late ride is marked, with advice to be at the stop on time', async () => {
  const option = createBus(15, 42);
  option.legs[1].lateMin = 4;

  await openTransitLeg(createReply({ options: [option] }));

  expect(getCheckedLabel()).toMatch(/Running 4\smin late/);
  expect(screen.getByText(/be at the stop when it is due/)).toBeTruthy();
});

test('an expired timetable is named', async () => {
  await openTransitLeg(createReply({ expired: ['Kitsap Transit'] }));

  expect(screen.getByText('Dockward has no timetable for that day from Kitsap Transit.')).toBeTruthy();
});

test('a start point with no stop nearby is explained', async () => {
  const app = await openTransitLeg();
  app.services.feeds.getTransitOptions.mockResolvedValue(createReply({ options: [], stopNearby: false }));

  await app.setPosition({ lat: 47.85, lon: -122.58 });

  expect(screen.getByText('No stop near your start point')).toBeTruthy();
});

test('a failed refresh shows its error and keeps the options until Retry succeeds', async () => {
  const app = await openTransitLeg();
  app.services.feeds.getTransitOptions.mockRejectedValue(new ApiError('timeout'));
  await app.advanceTime(1);
  expect(screen.getByText('Transit times unavailable')).toBeTruthy();
  expect(screen.getAllByRole('radio')).toHaveLength(3);

  app.services.feeds.getTransitOptions.mockResolvedValue(createReply());
  await press('Retry');

  expect(screen.queryByText('Transit times unavailable')).toBeNull();
});

test('offline, the cached options show with their age', async () => {
  const app = await openTransitLeg();

  await app.setOnline(false);
  await app.advanceTime(6);

  expect(screen.getByText(/^Transit times from 6\smin ago/)).toBeTruthy();
  expect(getCheckedLabel()).toMatch(/^Bus 390,/);
});

describe('with a delay from a bulletin', () => {
  const reply = createReply({ options: [createBus(42, 68, '7'), createBus(35, 62), ...OPTIONS] });
  const feeds = createSailingsFeed([delayed(aSailing(), 0, 20)]);

  test('Leave early appears with the leave-by', async () => {
    await openTransitLeg(reply, feeds);

    expect(screen.getByText('Leave early: 12:15 PM')).toBeOnTheScreen();
  });

  test('Leave early appears in the confirmation of a choice', async () => {
    await openTransitLeg(reply, feeds);

    await press(/^Bus 7,/, 'radio');

    expect(screen.getByText('Leave by 12:42 PM. Leave early: 12:15 PM')).toBeOnTheScreen();
  });
});

test('when the mode has become Drive, the screen offers to switch to Transit', async () => {
  await openTransitLeg();
  await openTab('Settings');
  await press('Drive', 'radio');
  await openTab('Routes');
  expect(screen.getByText('This trip is set to Drive')).toBeOnTheScreen();

  await press('Switch to Transit');

  expect(getCheckedLabel()).toMatch(/^Bus 390,/);
});
