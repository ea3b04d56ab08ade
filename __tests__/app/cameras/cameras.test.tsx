import { fireEvent, screen, within } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import camerasReply from '../../../dev/fixtures/api/cameras.json';
import { ApiError } from '../../../src/services/apiClient';
import { flushUpdates, openTab, press, renderApp } from '../../support/app';

const FRESH_TILE = /^Bainbridge Island, Holding lanes/;
const STALE_TILE = /^Bainbridge Island, Winslow Way/;
const UNDATED_TILE = /^Seattle, Holding lanes/;

const getTile = (name) => within(screen.getByRole('button', { name }));
const getImage = (name) => getTile(name).UNSAFE_getByType(Image);
const getOpacity = (name) => StyleSheet.flatten(getImage(name).props.style).opacity ?? 1;

async function openCameras(options = {}) {
  const app = await renderApp(options);
  await openTab('Cameras');
  await flushUpdates();
  return app;
}

async function openSailingDetail() {
  await renderApp();
  await press(/^Bainbridge to Seattle,/);
  fireEvent.press(screen.getAllByRole('button', { name: /^\d+:\d\d\s/ })[0]);
  await flushUpdates();
}

describe('image age', () => {
  test('an image that is 6 minutes old is dimmed and labelled "Stale"', async () => {
    await openCameras();
    expect(getTile(STALE_TILE).getByText('Stale')).toBeOnTheScreen();
    expect(getOpacity(STALE_TILE)).toBeLessThan(0.5);
  });

  test('an image becomes stale only after 5 minutes', async () => {
    const app = await openCameras();
    await app.advanceTime(4);
    expect(getOpacity(FRESH_TILE)).toBe(1);
    await app.advanceTime(0.5);
    expect(getOpacity(FRESH_TILE)).toBeLessThan(0.5);
  });

  test('an image from a previous day shows its age, not its time of day', async () => {
    await openCameras({ now: '2027-01-15T12:00:00-08:00' });
    expect(getTile(FRESH_TILE).getByText(/Taken 3\sdays ago/)).toBeOnTheScreen();
  });

  test('an image with no takenAt says that its time is unknown', async () => {
    await openCameras();
    expect(getTile(UNDATED_TILE).getByText('Time taken unknown')).toBeOnTheScreen();
  });

  test('the caption changes only when the new image has loaded', async () => {
    const app = await openCameras();
    fireEvent(getImage(FRESH_TILE), 'load');
    const [camera, ...otherCameras] = camerasReply.cameras;
    const updatedCamera = { ...camera, imageUrl: `${camera.imageUrl}?v=2`, takenAt: '2027-01-12T12:00:00-08:00' };
    app.services.feeds.getCameras.mockResolvedValue({ ...camerasReply, cameras: [updatedCamera, ...otherCameras] });

    await app.advanceTime(0.5);
    expect(getTile(FRESH_TILE).getByText(/Taken at 11:59/)).toBeOnTheScreen();
    fireEvent(getImage(FRESH_TILE), 'load');
    expect(getTile(FRESH_TILE).getByText(/Taken at 12:00/)).toBeOnTheScreen();
  });
});

describe('grid', () => {
  test('the terminal of a favourite comes first', async () => {
    await openCameras({ stored: { favorites: { favorites: [{ routeId: 'sea-bi', direction: '3-7' }] } } });
    expect(screen.getAllByRole('button', { name: /Holding lanes/ })[0]).toHaveAccessibleName(FRESH_TILE);
  });

  test('the filter hides the other terminals', async () => {
    await openCameras();
    await press('Seattle', 'radio');
    expect(screen.getByRole('button', { name: /Holding lanes/ })).toHaveAccessibleName(UNDATED_TILE);
  });

  test('a terminal with no cameras shows the empty state', async () => {
    await openCameras();
    await press('Kingston', 'radio');
    expect(screen.getByText('No cameras here')).toBeOnTheScreen();
  });

  test('a broken image is replaced by a placeholder until Retry is pressed', async () => {
    await openCameras();
    fireEvent(getImage(FRESH_TILE), 'error');
    expect(getTile(FRESH_TILE).UNSAFE_queryByType(Image)).toBeNull();
    await press(/Image unavailable, Retry/);
    expect(getImage(FRESH_TILE).props.source).toBe(camerasReply.cameras[0].imageUrl);
  });
});

describe('polling', () => {
  test('repeats every 30 seconds', async () => {
    const app = await openCameras();
    await app.advanceTime(29 / 60);
    expect(app.services.feeds.getCameras).toHaveBeenCalledTimes(1);
    await app.advanceTime(1 / 60);
    expect(app.services.feeds.getCameras).toHaveBeenCalledTimes(2);
  });

  test('stops behind another tab', async () => {
    const app = await openCameras();
    await openTab('Settings');
    await app.advanceTime(2);
    expect(app.services.feeds.getCameras).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['a failed request', () => Promise.reject(new ApiError('timeout'))],
    ['an unhealthy source', async () => ({ ...camerasReply, source: { fetchedAt: null, healthy: false } })],
  ])('%s shows an error above the last cameras', async (_, getCameras) => {
    const app = await openCameras();
    app.services.feeds.getCameras.mockImplementation(getCameras);
    await app.advanceTime(0.5);
    expect(screen.getByText('Camera feed unavailable')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: FRESH_TILE })).toBeOnTheScreen();
  });
});

describe('full screen', () => {
  test('"Next camera" shows the following camera', async () => {
    await openCameras();
    await press(FRESH_TILE);
    await press('Next camera');
    expect(screen.getByRole('heading', { name: 'Winslow Way' })).toBeOnTheScreen();
  });

  test('"Close" returns to the grid', async () => {
    await openCameras();
    await press(STALE_TILE);
    await press('Close');
    expect(screen.queryByRole('heading', { name: 'Winslow Way' })).toBeNull();
  });
});

describe('Sailing Detail', () => {
  test('shows only the cameras of the departure terminal', async () => {
    await openSailingDetail();
    expect(screen.getByRole('button', { name: /Holding lanes/ })).toHaveAccessibleName(FRESH_TILE);
  });

  test('"Open cameras" selects the terminal again after the rider has changed the filter', async () => {
    await openSailingDetail();
    await press('Open cameras');
    await press('Seattle', 'radio');
    await openTab('Routes');
    await press('Open cameras');
    expect(screen.getByRole('radio', { name: 'Bainbridge' })).toBeChecked();
  });
});
