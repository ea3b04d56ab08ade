import { terminalById } from '@dockward/core';
import { screen } from '@testing-library/react-native';

import { aDrive, aSailing, counted, inMinutes } from '../../../dev/fixtures/rows';
import { ApiError } from '../../../src/services/apiClient';
import { press, renderApp } from '../../support/app';
import { createSailingsFeed, openSailingDetail } from '../../support/sailings';

const WESTBOUND = 'Seattle to Bainbridge';
const EASTBOUND = 'Bainbridge to Seattle';

async function renderDetail(direction, time, options) {
  const app = await renderApp(options);
  await openSailingDetail(direction, time);
  return app;
}

test('40 steady spaces an hour ahead show 98% and the leave-by', async () => {
  await renderDetail(WESTBOUND, '1:00');

  expect(screen.getByLabelText('Odds 98%, Likely.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Leave by 12:10 PM, in 10 min.')).toBeOnTheScreen();
  expect(screen.getByText('Be at the terminal by 12:40 PM')).toBeOnTheScreen();
});

test('a sailing losing 1 space a minute shows 22% and Leave early', async () => {
  await renderDetail(EASTBOUND, '1:00');

  expect(screen.getByLabelText('Odds 22%, Unlikely.')).toBeOnTheScreen();
  expect(screen.getByText('The deck is filling. Going early gives you 76%.')).toBeOnTheScreen();
});

test('unlikely odds offer the next likely boat, skipping a cancelled one', async () => {
  await renderDetail(EASTBOUND, '1:00');

  await press(/^Next likely boat, Go for the 2:40/);

  expect(screen.getByLabelText('Odds 100%, Likely.')).toBeOnTheScreen();
});

test('the next likely boat after the last one is in the morning', async () => {
  const sailings = [
    aSailing({ scheduledDepart: inMinutes(15) }),
    aSailing({ scheduledDepart: '2027-01-13T04:45:00-08:00' }),
  ];
  await renderDetail(EASTBOUND, '12:15', { feeds: createSailingsFeed(sailings) });

  expect(screen.getByText('Last boat of the night')).toBeOnTheScreen();
  expect(screen.getByText('Go for the 4:45 AM tomorrow')).toBeOnTheScreen();
});

test('a forecast is shown without moving the leave-by', async () => {
  await renderDetail(EASTBOUND, '2:40');

  expect(screen.getByText('Likely about 15 min late')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Leave by 1:50/)).toBeOnTheScreen();
});

test('the fill history is shown as a sentence', async () => {
  await renderDetail(EASTBOUND, '2:40');

  expect(screen.getByText('Filled on 3 of the last 4 Tuesdays, about 25 min before sailing')).toBeOnTheScreen();
});

test('a sailing with no count says that the odds are time odds only, and why', async () => {
  await renderDetail(EASTBOUND, '2:40');

  expect(screen.getByText('Space data unavailable — time odds only')).toBeOnTheScreen();
  expect(screen.getByText('Counting has not begun')).toBeOnTheScreen();
});

test('a cancelled sailing shows 0%', async () => {
  await renderDetail(EASTBOUND, '1:50');

  expect(screen.getByLabelText('Odds 0%, Cancelled.')).toBeOnTheScreen();
});

test('a departed sailing shows no odds', async () => {
  await renderApp();
  await press(new RegExp(`^${EASTBOUND},`));
  await press('1 earlier sailing');
  await press(/^11:40/);

  expect(screen.getByText('It left at 11:42 AM, due at Seattle about 12:17 PM.')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Odds/)).toBeNull();
});

test('a count of 0 shows as Full', async () => {
  await renderDetail(EASTBOUND, '1:00', { feeds: createSailingsFeed([counted(aSailing(), 0)]) });

  expect(screen.getByLabelText(/^Spaces, Full/)).toBeOnTheScreen();
});

test('a sailing that takes no cars can be planned as a walk-on', async () => {
  await renderDetail(EASTBOUND, '1:00', { feeds: createSailingsFeed([aSailing({ takesCars: false })]) });
  expect(screen.queryByLabelText(/^Odds/)).toBeNull();

  await press('Plan it as a walk-on');

  expect(screen.getByLabelText(/^Leave by 12:15/)).toBeOnTheScreen();
});

test('the next sailing says "Near the terminal" within 200 m', async () => {
  await renderDetail(EASTBOUND, '1:00', { position: terminalById(3).entrance });

  expect(screen.getByText('Near the terminal')).toBeOnTheScreen();
});

test('a start outside the region is explained without sending the position', async () => {
  const { services } = await renderDetail(EASTBOUND, '1:00', { position: { lat: 52.5, lon: 13.4 } });

  expect(screen.getByText(/outside the region/)).toBeOnTheScreen();
  expect(services.feeds.getDriveTime).not.toHaveBeenCalled();
});

test.each([
  ['across the water', async () => aDrive(113, { farSide: true })],
  ['with no road to the terminal', () => Promise.reject(new ApiError('no_road_route'))],
])('a start %s offers the opposite direction', async (_name, getDriveTime) => {
  await renderDetail(WESTBOUND, '1:00', { feeds: { getDriveTime } });

  await press('Sail from Bainbridge');

  expect(screen.getByRole('heading', { name: EASTBOUND })).toBeOnTheScreen();
});

test('"How we got this" lists the steps from departure to leave-by', async () => {
  await renderDetail(WESTBOUND, '11:53');

  await press('How we got this');

  const expectedLines = [
    'Scheduled to sail, 11:53 AM.',
    'Delay, from the boat’s position, +7 min.',
    'Vehicle cutoff, −20 min.',
    'Be at the terminal by, 11:40 AM.',
    'Drive, −20 min.',
    'Your buffer, −10 min.',
    'Leave by, 11:10 AM.',
  ];
  for (const line of expectedLines) expect(screen.getByLabelText(line)).toBeOnTheScreen();
});

test('sharing a plan gives the boat, the leave-by and the arrival', async () => {
  const { services } = await renderDetail(WESTBOUND, '1:00');

  await press('Share this plan');

  expect(services.shareText.mock.calls[0][0].replaceAll('\u00a0', ' ').split('\n')).toEqual([
    'Ferry from Seattle to Bainbridge Island: Tue, Jan 12, 1:00 PM',
    'Leave by 12:10 PM',
    'Reaches Bainbridge Island about 1:35 PM',
    'Unofficial estimate by Dockward',
  ]);
});
