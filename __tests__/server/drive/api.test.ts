import { DriveTime } from '@dockward/core';

import { startServer } from '../../support/server';

const QUERY = { lat: '47.736', lon: '-122.646', terminal: '3' };

const createUrl = (fields) => `/drive-time?${new URLSearchParams({ ...QUERY, ...fields })}`;

test('departs now by default', async () => {
  const server = await startServer();
  const driveTime = DriveTime.parse((await server.get(createUrl())).json());
  expect(new Date(driveTime.at)).toEqual(server.clock.now());
});

test('returns `at` in Pacific time', async () => {
  const server = await startServer();
  const response = await server.get(createUrl({ at: '2027-01-13T01:00:00Z' }));
  expect(response.json().at).toBe('2027-01-12T17:00:00-08:00');
});

test('names the field of a bad parameter in a 400', async () => {
  const server = await startServer();
  const badParameters = [
    ['lat', ''],
    ['lat', '91'],
    ['lon', 'west'],
    ['terminal', '1'],
    ['at', 'tomorrow'],
    ['at', '9999-12-31T23:59:00-23:00'],
    ['at', '0001-01-01T00:00:00Z'],
  ];
  for (const [field, value] of badParameters) {
    const response = await server.get(createUrl({ [field]: value }));
    expect([response.statusCode, response.json().error.message]).toEqual([400, expect.stringMatching(`^${field}: `)]);
  }
});

test('sends a refusal with its code and status', async () => {
  const server = await startServer();
  const response = await server.get(createUrl({ lat: '40.7', lon: '-74' }));
  expect([response.statusCode, response.json().error.code]).toEqual([422, 'outside_region']);
});
