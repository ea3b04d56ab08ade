import { screen } from '@testing-library/react-native';

import { renderPlacesScreen, typeText } from './harness';
import { POULSBO } from '../../../dev/fixtures/places';
import { CABIN, HOME } from '../../../dev/fixtures/savedPlaces';
import { usePlacesStore } from '../../../src/store/places';
import { press } from '../../support/app';

const getLabels = () => usePlacesStore.getState().places.map(({ label }) => label);

async function editCabinName(text) {
  await renderPlacesScreen([HOME, CABIN]);
  await press('Rename Cabin');
  await typeText('Name', text);
}

test('the list starts empty', async () => {
  await renderPlacesScreen([]);

  expect(screen.getByText('No saved places')).toBeOnTheScreen();
});

test('a new name is saved without stray spaces', async () => {
  await editCabinName('  Beach   cabin ');

  await press('Save');

  expect(getLabels()).toEqual(['Home', 'Beach cabin']);
});

test.each([
  ['  ', 'Give this place a name.'],
  ['home', 'You already have a place with this name.'],
  ['x'.repeat(61), 'Use 60 characters or fewer.'],
])('the name %j is refused with its reason', async (text, expectedError) => {
  await editCabinName(text);

  await press('Save');

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(getLabels()).toEqual(['Home', 'Cabin']);
});

test('closing the sheet keeps an edited name and asks', async () => {
  await editCabinName('Boathouse');

  await press('Close');

  expect(screen.getByText('This name is not saved yet')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Boathouse');
});

test('Discard closes the sheet without renaming', async () => {
  await editCabinName('Boathouse');
  await press('Close');

  await press('Discard');

  expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen();
  expect(getLabels()).toEqual(['Home', 'Cabin']);
});

test('cancelling a deletion keeps the place', async () => {
  await renderPlacesScreen([HOME]);

  await press('Delete Home');
  await press('Cancel');

  expect(getLabels()).toEqual(['Home']);
});

test('deleting the start point also deselects it', async () => {
  await renderPlacesScreen([HOME, CABIN], { startId: HOME.id });

  await press('Delete Home');
  await press('Delete');

  expect(usePlacesStore.getState()).toEqual({ places: [CABIN], startId: null });
});

test('the current location is saved under an unused name', async () => {
  await renderPlacesScreen([{ ...CABIN, label: 'My spot' }], { position: POULSBO });

  await press('Save current location');
  await press('Save');

  expect(usePlacesStore.getState().places[1]).toMatchObject({ label: 'My spot 2', ...POULSBO });
});

test('a current location outside the region cannot be saved', async () => {
  await renderPlacesScreen([], { position: { lat: 40.713, lon: -74.006 } });

  await press('Save current location');

  expect(screen.getByText('Too far from the ferries')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
});
