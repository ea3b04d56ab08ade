import { scriptedFerries } from '../../../dev/server/ferries';
import { STAND_IN_ACCESS_CODE } from '../../../dev/server/operator';
import { createOperatorHttp } from '../../../server/operator/http';
import { createWireSchedule, ferryClient, parsePacificTime } from '../../support/ferries';

const TODAY = '2027-01-12';

/** A client whose every request is recorded and answered by `respond`. */
async function startClient(respond) {
  const requests = [];
  const client = await ferryClient((app) =>
    app.get('/*', (request, reply) => {
      requests.push(request);
      return respond(reply, request);
    }),
  );
  return { ...client, requests };
}

describe('requests', () => {
  test('ask for JSON, because the default is XML', async () => {
    const client = await startClient(() => []);
    await client.vessels();
    expect(client.requests[0].headers.accept).toBe('application/json');
  });

  test('carry the access code in the parameter that each API expects', async () => {
    const { operator, requests } = await startClient(() => []);
    const http = createOperatorHttp(operator.settings);
    await http.ferries('a');
    await http.traffic('b');
    expect(requests.map(({ url }) => url)).toEqual([
      `/ferries/api/a?apiaccesscode=${STAND_IN_ACCESS_CODE}`,
      `/Traffic/api/b?AccessCode=${STAND_IN_ACCESS_CODE}`,
    ]);
  });

  test('cover all three route numbers of the triangle', async () => {
    const client = await startClient(() => ({ TerminalCombos: [] }));
    await client.timetable('f-v-s', TODAY);
    expect(client.requests.map(({ url }) => /\/(\d+)\?/.exec(url)[1]).sort()).toEqual(['13', '14', '15']);
  });

  test('for history omit the space from a vessel name', async () => {
    const client = await startClient(() => []);
    await client.history('Walla Walla', '2027-01-01', TODAY);
    expect(client.requests[0].url).toContain('/vesselhistory/WallaWalla/2027-01-01/2027-01-12?');
  });
});

describe('timetables', () => {
  test('still list the last sailings of the service day after midnight', async () => {
    const lastSailing = new Date('2027-01-13T01:35:00-08:00');
    const client = await ferryClient(scriptedFerries({ sailings: [{ at: lastSailing }] }), '2027-01-13T00:31:00-08:00');
    expect(await client.timetable('sea-bi', TODAY)).toMatchObject([{ scheduledDepart: lastSailing }]);
  });

  test('are sorted by time across directions', async () => {
    const sailings = [
      { from: 7, at: parsePacificTime('14:00') },
      { from: 3, at: parsePacificTime('13:00') },
    ];
    const rows = await (await ferryClient(scriptedFerries({ sailings }))).timetable('sea-bi', TODAY);
    expect(rows.map((row) => row.departTerminalId)).toEqual([3, 7]);
  });

  test('list a sailing once when several route numbers return it', async () => {
    const client = await startClient(() =>
      createWireSchedule([{}], { DepartingTerminalID: 9, ArrivingTerminalID: 22 }),
    );
    expect(await client.timetable('f-v-s', TODAY)).toHaveLength(1);
  });

  test('are empty for a route with no service that day', async () => {
    const Message = 'This combination is not valid for a TripDate of 1/12/2027.';
    const client = await startClient((reply) => reply.code(400).send({ Message }));
    expect(await client.timetable('sea-bi', TODAY)).toEqual([]);
  });

  test('reject when one side of the triangle fails, so its sailings do not look withdrawn', async () => {
    const client = await ferryClient(scriptedFerries({ sailings: [{ from: 9, at: parsePacificTime('13:00') }] }));
    client.operator.setFault(`${TODAY}/15`, 'fail');
    await expect(client.timetable('f-v-s', TODAY)).rejects.toThrow('500');
  });
});

describe('failures', () => {
  test.each([400, 200])('an error message with status %i rejects with that message', async (status) => {
    const client = await startClient((reply) => reply.code(status).send({ Message: 'Unknown access code.' }));
    await expect(client.vessels()).rejects.toThrow('Unknown access code.');
  });

  test.each([
    ['a JSON message', (reply, { url }) => reply.code(400).send({ Message: `Bad request: ${url}` })],
    ['an HTML page', (reply, { url }) => reply.code(400).type('text/html').send(`<p>${url}</p>`)],
    ['a closed connection', (reply) => void reply.hijack().raw.destroy()],
  ])('the error for %s does not contain the access code', async (_, respond) => {
    const error = await (await startClient(respond)).vessels().catch((reason) => reason);
    expect(error).toBeInstanceOf(Error);
    expect(`${error.stack} ${error.cause}`).not.toContain(STAND_IN_ACCESS_CODE);
  });

  test('a request with no response times out', async () => {
    const { operator } = await ferryClient(scriptedFerries({}));
    operator.setFault('alerts', 'hang');
    const http = createOperatorHttp({ ...operator.settings, timeoutMs: 20 });
    await expect(http.ferries('schedule/rest/alerts')).rejects.toThrow('TimeoutError');
  });

  test.each(['fail', 'html', 'nonsense'])('every feed rejects on the fault "%s"', async (fault) => {
    const client = await ferryClient(scriptedFerries({}));
    client.operator.setFault('/ferries/', fault);
    const results = await Promise.allSettled([
      client.timetable('sea-bi', TODAY),
      client.vessels(),
      client.space(),
      client.bulletins(),
      client.history('Tacoma', TODAY, TODAY),
    ]);
    expect(results.map(({ status }) => status)).toEqual(Array(5).fill('rejected'));
  });
});
