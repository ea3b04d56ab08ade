import { TransitReply } from '@dockward/core';

import { startServer } from '../../support/server';

const VALID_QUERY = { from: '47.736,-122.646', to: '3', arriveBy: '2027-01-12T12:50:00-08:00' };

const getUrl = (overrides = {}) => `/transit?${new URLSearchParams({ ...VALID_QUERY, ...overrides })}`;

test('GET /transit lists options, latest first', async () => {
  const server = await startServer({ seed: ['transit'] });

  const { options } = TransitReply.parse((await server.get(getUrl())).json());

  expect(options.slice(0, 2)).toMatchObject([
    {
      mode: 'bus',
      line: '390',
      departAt: '2027-01-12T12:06:00-08:00',
      arriveAt: '2027-01-12T12:40:00-08:00',
      walkMin: 7,
    },
    { departAt: '2027-01-12T11:46:00-08:00' },
  ]);
});

test('GET /transit refuses bad queries with a fitting status and code', async () => {
  const server = await startServer({ seed: ['transit'] });
  const cases = [
    [{ from: '47.736' }, 400, 'bad_request'],
    [{ to: '99' }, 400, 'bad_request'],
    [{ arriveBy: 'noon' }, 400, 'bad_request'],
    [{ from: '40.7,-74' }, 422, 'outside_region'],
    [{ arriveBy: '2031-01-01T12:00:00Z' }, 503, 'timetable_expired'],
    [{ arriveBy: '0000-01-01T00:00:00Z' }, 503, 'timetable_expired'],
    [{ arriveBy: '9999-12-31T23:59:59-23:00' }, 503, 'timetable_expired'],
  ];
  for (const [overrides, status, code] of cases) {
    const reply = await server.get(getUrl(overrides));
    expect([overrides, reply.statusCode, reply.json().error.code]).toEqual([overrides, status, code]);
  }
});

test('GET /transit answers not_imported before an import', async () => {
  const reply = await (await startServer()).get(getUrl());
  expect([reply.statusCode, reply.json().error.code]).toEqual([503, 'not_imported']);
});

test('/health reports the timetable', async () => {
  const server = await startServer({ seed: ['transit'] });
  expect((await server.get('/health')).json().sources.transit.healthy).toBe(true);
});
