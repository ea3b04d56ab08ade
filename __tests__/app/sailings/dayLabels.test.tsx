import { screen } from '@testing-library/react-native';

import { aSailing } from '../../../dev/fixtures/rows';
import { press, renderApp } from '../../support/app';
import { createSailingsFeed } from '../../support/sailings';

const feeds = createSailingsFeed([aSailing({ scheduledDepart: '2027-01-13T05:05:00-08:00' })]);

async function openSailingsAt(localTime) {
  await renderApp({ now: `${localTime}:00-08:00`, feeds });
  await press(/^Bainbridge to Seattle,/);
}

test.each([
  ['2027-01-12T23:00', 'Jan 12'],
  ['2027-01-13T01:00', 'Jan 13'],
])('at %s the date picker calls %s "Today"', async (localTime, expectedDate) => {
  await openSailingsAt(localTime);

  expect(screen.getByRole('radio', { name: 'Today' })).toHaveTextContent(`Today${expectedDate}`);
});

test.each([
  ['2027-01-12T23:00', 'Tomorrow'],
  ['2027-01-13T01:00', 'Today'],
])('at %s Sailing Detail dates the next morning\'s boat "%s"', async (localTime, expectedDay) => {
  await openSailingsAt(localTime);

  await press('Jan 13', 'radio');
  await press(/^5:05/);

  expect(screen.getByText(new RegExp(`^${expectedDay}\\s·`))).toBeOnTheScreen();
});
