import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, RefreshControl } from 'react-native';

import { POULSBO } from '../../../dev/fixtures/places';
import { aDrive, inMinutes } from '../../../dev/fixtures/rows';
import { ApiError } from '../../../src/services/apiClient';
import { palettes } from '../../../src/theme/palettes';
import { openTab, press, renderApp } from '../../support/app';
import { openSailingDetail } from '../../support/sailings';

const METRES_PER_DEGREE = 111_195;

async function renderDetail(options) {
  const app = await renderApp(options);
  await openSailingDetail('Seattle to Bainbridge', '1:00');
  const { feeds } = app.services;
  feeds.getSailings.mockClear();
  feeds.getDriveTime.mockClear();
  return { ...app, feeds };
}

function moveNorth(metres) {
  return { ...POULSBO, lat: POULSBO.lat + metres / METRES_PER_DEGREE };
}

afterEach(() => {
  AppState.currentState = 'active';
});

test.each([
  [59, 0],
  [60, 1],
])('after %i s on screen the prediction has refreshed %i times', async (seconds, expectedCount) => {
  const { feeds, advanceTime } = await renderDetail();

  await advanceTime(seconds / 60);

  expect(feeds.getSailings).toHaveBeenCalledTimes(expectedCount);
  expect(feeds.getDriveTime).toHaveBeenCalledTimes(expectedCount);
});

test.each([
  [450, '12:10'],
  [550, '12:05'],
])('after moving %i m the leave-by is %s', async (metres, expectedTime) => {
  const { feeds, setPosition } = await renderDetail();
  feeds.getDriveTime.mockResolvedValue(aDrive(25));

  await setPosition(moveNorth(metres));

  expect(screen.getByLabelText(new RegExp(`^Leave by ${expectedTime}`))).toBeOnTheScreen();
});

test.each([
  ['drive', 'getDriveTime'],
  ['transit', 'getTransitOptions'],
])('in %s mode, Refresh calls getSailings and %s', async (defaultMode, travelMethod) => {
  const { feeds } = await renderDetail({ stored: { settings: { defaultMode } } });
  feeds[travelMethod].mockClear();

  await press('Refresh');

  expect(feeds.getSailings).toHaveBeenCalledTimes(1);
  expect(feeds[travelMethod]).toHaveBeenCalledTimes(1);
});

test('pulling Sailings to refresh requests the drive time', async () => {
  const { feeds } = await renderDetail();
  await press('Back');

  await act(async () => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());

  expect(feeds.getDriveTime).toHaveBeenCalledTimes(1);
});

test('the position is sent at 3 decimals', async () => {
  const { feeds, setPosition } = await renderDetail();

  await setPosition({ lat: 47.712345, lon: -122.612789 });

  expect(feeds.getDriveTime).toHaveBeenCalledWith({ lat: 47.712, lon: -122.613, terminal: 7 });
});

test('nothing polls behind another tab', async () => {
  const { feeds, advanceTime } = await renderDetail();
  await openTab('Settings');

  await advanceTime(5);

  expect(feeds.getSailings).not.toHaveBeenCalled();
});

test('nothing polls in the background', async () => {
  const { feeds, advanceTime } = await renderDetail();
  AppState.currentState = 'background';
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')));

  await advanceTime(5);

  expect(feeds.getSailings).not.toHaveBeenCalled();
});

test.each([
  [5, 'success'],
  [6, 'muted'],
])('after %i minutes offline the odds have the %s colour', async (minutes, expectedColor) => {
  const { setOnline, advanceTime } = await renderDetail();

  await setOnline(false);
  await advanceTime(minutes);

  expect(screen.getByText(/^9\d%$/)).toHaveStyle({ color: palettes.light[expectedColor] });
});

test('the offline banner gives the time of the data', async () => {
  const { setOnline, advanceTime } = await renderDetail();

  await setOnline(false);
  await advanceTime(3);

  expect(screen.getByText('Offline — showing data from 12:00 PM')).toBeOnTheScreen();
});

test.each([
  [800, 1],
  [3_000, 0],
])('moving %i m while offline leaves %i prediction on screen', async (metres, expectedCount) => {
  const { setOnline, setPosition } = await renderDetail();

  await setOnline(false);
  await setPosition(moveNorth(metres));

  expect(screen.queryAllByLabelText('Odds 98%, Likely.')).toHaveLength(expectedCount);
});

describe('when the drive time fails', () => {
  const feeds = { getDriveTime: () => Promise.reject(new ApiError('timeout')) };

  test('the spaces panel keeps working', async () => {
    await renderDetail({ feeds });

    expect(screen.getByText('Drive time unavailable')).toBeOnTheScreen();
    expect(screen.getByLabelText('Spaces, 40, of 197.')).toBeOnTheScreen();
  });

  test('Retry brings the odds', async () => {
    const app = await renderDetail({ feeds });
    app.feeds.getDriveTime.mockResolvedValue(aDrive(20));

    await press('Retry');

    expect(screen.getByLabelText('Odds 98%, Likely.')).toBeOnTheScreen();
  });
});

test('offline, a sailing whose time has passed reads "No live status"', async () => {
  const { setOnline, advanceTime } = await renderDetail();

  await setOnline(false);
  await advanceTime(70);

  expect(screen.getByText('No live status')).toBeOnTheScreen();
});

test.each([
  [30, 0],
  [3_000, 1],
])('a position accurate to %i m shows %i warning', async (accuracyM, expectedCount) => {
  await renderDetail({ position: { ...POULSBO, accuracyM } });

  expect(screen.queryAllByText('Your location is approximate')).toHaveLength(expectedCount);
});

test('odds from a stored position are marked as not live until a new position arrives', async () => {
  const stored = {
    location: { permission: 'granted', origin: POULSBO, originConfirmedAt: Date.parse(inMinutes(-120)) },
  };
  const location = { getPermission: async () => 'granted', watchPosition: () => jest.fn() };

  await renderDetail({ stored, services: { location } });

  expect(screen.getByText('Not live: from data 2 h ago')).toBeOnTheScreen();
});

test('an error is announced to screen readers', async () => {
  await renderDetail({ feeds: { getDriveTime: () => Promise.reject(new ApiError('timeout')) } });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringContaining('Drive time unavailable'),
  );
});
