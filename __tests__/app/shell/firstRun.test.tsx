import { screen } from '@testing-library/react-native';

import { press, renderApp } from '../../support/app';

test('the disclaimer comes before any permission request', async () => {
  const { services } = await renderApp({ isFirstRun: true });

  expect(screen.getByText('Dockward is unofficial')).toBeOnTheScreen();
  expect(services.location.requestPermission).not.toHaveBeenCalled();
});

test('granting location leads to Home', async () => {
  await renderApp({ isFirstRun: true });

  await press('I understand');
  await press('Continue');

  expect(screen.getByText('Star a route')).toBeOnTheScreen();
});

test('denying location asks for a start point', async () => {
  await renderApp({ isFirstRun: true, position: null });

  await press('I understand');
  await press('Continue');

  expect(screen.getByRole('heading', { name: 'Add a start point' })).toBeOnTheScreen();
});

test('a visitor reaches Home with no location and no place', async () => {
  await renderApp({ isFirstRun: true, position: null });

  await press('I understand');
  await press('Continue');
  await press('Just browse for now');

  expect(screen.getByText('Star a route')).toBeOnTheScreen();
});
