import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates, openTab, press, renderApp } from '../../support/app';

// The preset's stub of `randomUUID` returns undefined.
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: require('node:crypto').randomUUID,
}));

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export async function renderPlacesScreen(places, { startId = null, ...options } = {}) {
  const app = await renderApp({ stored: { places: { places, startId } }, ...options });
  await openTab('Settings');
  await press(/Saved places/);
  return app;
}
