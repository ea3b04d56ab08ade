import { screen } from '@testing-library/react-native';

import { palettes } from '../../../src/theme/palettes';
import { press, renderApp } from '../../support/app';

const countFillingArrows = () => screen.UNSAFE_queryAllByProps({ name: 'south-east' }).length;

test('on Home a count is muted and shows its age after 5 minutes', async () => {
  const app = await renderApp();

  await app.advanceTime(6);

  expect(screen.getByText('40 spaces, 6 min ago')).toHaveStyle({ color: palettes.light.muted });
  expect(screen.getByLabelText('Bainbridge to Seattle, Next 1:00 PM, 40 spaces, 6 min ago.')).toBeOnTheScreen();
});

test.each([
  [5, true],
  [6, false],
])('a count that is %i minutes old has a trend arrow: %p', async (minutes, expectsArrow) => {
  const app = await renderApp();

  await app.advanceTime(minutes);

  expect(countFillingArrows() > 0).toBe(expectsArrow);
});

test('on Sailings a stale count is read with its age and no trend', async () => {
  const app = await renderApp();
  await press(/^Bainbridge to Seattle,/);

  await app.advanceTime(6);

  expect(screen.getByLabelText(/^1:00.*40 spaces, 6\smin ago, \d+%/)).toBeOnTheScreen();
});
