import { terminalById, TERMINALS } from '@dockward/core';
import fc from 'fast-check';

import { startServer } from '../../support/server';

const requestPlaces = (server, q) => server.api.inject({ url: '/places', query: { q } });
const findFirstMatch = async (server, q) => (await requestPlaces(server, q)).json().places[0];

describe('GET /places with no import', () => {
  it('finds every terminal at its landward entrance', async () => {
    const server = await startServer();
    for (const { shortName, entrance } of TERMINALS) {
      expect(await findFirstMatch(server, `${shortName} ferry`)).toMatchObject({ kind: 'terminal', ...entrance });
    }
  });

  it('finds a terminal by its local name', async () => {
    expect(await findFirstMatch(await startServer(), 'Coleman Dock')).toMatchObject(terminalById(7).entrance);
  });

  it('finds the towns of the chart, however they are typed', async () => {
    const server = await startServer();
    for (const text of ['Poulsbo', 'POULSBO, WA 98370', 'poul', 'Pouslbo']) {
      expect(await findFirstMatch(server, text)).toMatchObject({ kind: 'town', label: 'Poulsbo' });
    }
  });

  it('returns pasted coordinates as a place', async () => {
    const match = await findFirstMatch(await startServer(), '47.625, -122.52');
    expect(match).toMatchObject({ kind: 'coordinates', lat: 47.625, lon: -122.52 });
  });

  it('refuses coordinates outside the region', async () => {
    const response = await requestPlaces(await startServer(), '40.713, -74.006');
    expect([response.statusCode, response.json().error.code]).toEqual([422, 'outside_region']);
  });

  it('refuses a missing, blank or overlong query', async () => {
    const server = await startServer();
    for (const url of ['/places', '/places?q=%20%20', `/places?q=${'a'.repeat(201)}`]) {
      expect((await server.get(url)).json().error).toEqual({
        code: 'bad_request',
        message: expect.stringMatching(/^q: /),
      });
    }
  });
});

describe('GET /places after an import', () => {
  it('never fails on any text', async () => {
    const server = await startServer({ seed: ['places'] });
    const fragment = fc.constantFrom(
      '340',
      '9999999999',
      '98110',
      'NE',
      'Winslow',
      'St',
      'WA',
      '#',
      ':*',
      '|',
      "'",
      '\\',
      '\0',
      'constructor',
    );
    const addressLikeText = fc.array(fragment, { maxLength: 20 }).map((fragments) => fragments.join(' '));
    await fc.assert(
      fc.asyncProperty(fc.oneof(fc.string(), fc.string({ unit: 'binary' }), addressLikeText), async (text) => {
        expect((await requestPlaces(server, text)).statusCode).toBeLessThan(500);
      }),
      { numRuns: 400 },
    );
  });

  it('reports the time of the import in /health', async () => {
    const server = await startServer({ seed: ['places'] });
    expect((await server.get('/health')).json().sources.places).toMatchObject({ healthy: true, ageSec: 0 });
  });
});
