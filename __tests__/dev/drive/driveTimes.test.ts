import { NOW } from '../../../dev/fixtures/rows';
import { standInDriveTimes } from '../../../dev/server/driveTimes';
import { TOWNS } from '../../../dev/server/roads/sampleRoads';

const BAINBRIDGE = 3;
const SEATTLE = 7;

const getDriveTime = (origin, terminalId, settings = {}) =>
  Object.assign(standInDriveTimes(), settings).getDriveTime(origin, terminalId, NOW, NOW);

test('refuses an origin outside the region', async () => {
  await expect(getDriveTime({ lat: 40.7, lon: -74 }, SEATTLE)).rejects.toMatchObject({ code: 'outside_region' });
});

test('flags only the terminal across the Sound as the far side', async () => {
  expect((await getDriveTime(TOWNS.poulsbo, BAINBRIDGE)).farSide).toBe(false);
  expect((await getDriveTime(TOWNS.poulsbo, SEATTLE)).farSide).toBe(true);
});

test('estimates a far-side drive by way of the Narrows', async () => {
  expect((await getDriveTime(TOWNS.poulsbo, SEATTLE)).minutes).toBeGreaterThan(90);
});

test('adds extraMin to fixedMin from any origin', async () => {
  const driveTime = await getDriveTime(TOWNS.poulsbo, SEATTLE, { fixedMin: 20, extraMin: 8 });
  expect(driveTime).toMatchObject({ minutes: 28, farSide: false });
});
