import { screen, within } from '@testing-library/react-native';

import { aSailing, inMinutes } from '../../../dev/fixtures/rows';
import { ApiError } from '../../../src/services/apiClient';
import { press, renderApp } from '../../support/app';
import { createSailingsFeed, FAVORITE_STATE } from '../../support/sailings';

describe('Home', () => {
  test('lists all 14 directions', async () => {
    await renderApp();

    expect(screen.getAllByLabelText(/^Star /)).toHaveLength(14);
  });

  test('a row shows the next sailing, its delay and its spaces', async () => {
    await renderApp();

    expect(screen.getByLabelText('Seattle to Bainbridge, Next 11:53 AM, Late 7 min, 12 spaces.')).toBeOnTheScreen();
  });

  test("after the last boat a row shows tomorrow's first", async () => {
    await renderApp({ feeds: createSailingsFeed([aSailing({ scheduledDepart: '2027-01-13T04:45:00-08:00' })]) });

    expect(screen.getByLabelText(/^Bainbridge to Seattle, Next 4:45/)).toBeOnTheScreen();
  });

  test('starring a direction replaces the hint with its first likely boat', async () => {
    await renderApp();

    await press('Star Seattle to Bainbridge');

    expect(screen.queryByText('Star a route')).toBeNull();
    expect(screen.getByLabelText('Go for the 1:00 PM, 98% Likely, Leave by 12:10 PM, Driving.')).toBeOnTheScreen();
  });

  test('a favourite shows "time odds only" and Leave early with its odds', async () => {
    await renderApp();

    await press('Star Bainbridge to Seattle');

    expect(screen.getByText('Time odds only')).toBeOnTheScreen();
    expect(screen.getByText('Leave early: 1:45 PM')).toBeOnTheScreen();
  });

  test('a favourite asks for a start point when there is none', async () => {
    await renderApp({ stored: FAVORITE_STATE, position: null });

    expect(screen.getByText('Odds need a start point')).toBeOnTheScreen();
  });

  test('an unreachable server shows one error with Retry', async () => {
    await renderApp({ feeds: { getSailings: () => Promise.reject(new ApiError('unreachable')) } });

    expect(screen.getByText('Sailings unavailable')).toBeOnTheScreen();
    expect(screen.getAllByLabelText('Retry')).toHaveLength(1);
  });
});

describe('Sailings', () => {
  async function renderSailings(options) {
    const app = await renderApp(options);
    await press(/^Bainbridge to Seattle,/);
    return app;
  }

  test('a row reads as one sentence to a screen reader', async () => {
    await renderSailings();

    const expectedLabel =
      '1:00 PM, Tacoma, Expected 1:00 PM, 40 spaces, filling, 22% Unlikely, Leave by 12:10 PM, Leave early: now.';
    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('opens at the next boat', async () => {
    await renderSailings();

    expect(screen.getAllByLabelText(/^\d+:\d\d/)[0]).toHaveAccessibleName(/^1:00/);
  });

  test('a row shows its timetable note', async () => {
    await renderSailings({ feeds: createSailingsFeed([aSailing({ note: 'Via Fauntleroy' })]) });

    expect(screen.getByText('Via Fauntleroy')).toBeOnTheScreen();
  });

  test('an untracked sailing past its time reads "No live status"', async () => {
    await renderSailings({
      feeds: createSailingsFeed([aSailing({ scheduledDepart: inMinutes(-10), tracked: false })]),
    });

    expect(screen.getByText('No live status')).toBeOnTheScreen();
  });

  test('the date picker offers 7 days', async () => {
    await renderSailings();

    expect(within(screen.getByLabelText('Day')).getAllByRole('radio')).toHaveLength(7);
  });

  test("picking a day plans with that day's traffic", async () => {
    const { services } = await renderSailings({
      feeds: createSailingsFeed([aSailing({ scheduledDepart: '2027-01-15T07:05:00-08:00' })]),
    });

    await press(/^Fri/, 'radio');

    expect(services.feeds.getDriveTime).toHaveBeenLastCalledWith(
      expect.objectContaining({ at: '2027-01-15T10:00:00Z' }),
    );
    expect(screen.getByText('Leave by 6:15 AM')).toBeOnTheScreen();
  });

  test('all rows share one drive time request', async () => {
    const { services } = await renderSailings();

    expect(services.feeds.getDriveTime).toHaveBeenCalledTimes(1);
  });

  test('the Transit toggle drops the space term from the odds', async () => {
    await renderSailings();

    await press('Transit', 'radio');

    expect(screen.getByLabelText(/^1:00.*99% Likely, Leave by 12:15/)).toBeOnTheScreen();
  });

  test('a transit start with no stop nearby is explained, with a way to change it', async () => {
    const reply = { asOf: inMinutes(0), options: [], expired: [], stopNearby: false };
    await renderSailings({ feeds: { getTransitOptions: async () => reply } });
    await press('Transit', 'radio');
    expect(screen.getByText('No stop near your start point')).toBeOnTheScreen();

    await press('Change start point');

    expect(screen.getByRole('button', { name: 'Type an address' })).toBeOnTheScreen();
  });

  test('bulletins open in a sheet', async () => {
    await renderSailings();

    await press(/^1 bulletin/);

    expect(screen.getByText('The Wenatchee needs a short repair.')).toBeOnTheScreen();
  });
});
