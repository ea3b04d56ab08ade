import { Refusal } from '@dockward/core';
import fc from 'fast-check';

import { aBus, aSailing, inMinutes } from '../../../dev/fixtures/rows';
import { createReminderServer } from '../../../dev/server/push/reminderServer';
import { createClient, getErrorSummary, REQUEST, SAILING, startReminderServer } from '../../support/reminderServer';
import { closeAfterTest } from '../../support/server';

let server;
beforeEach(async () => {
  server = await startReminderServer();
});

describe('POST /reminders', () => {
  test('arms a reminder from the documented body', async () => {
    const response = await server.armReminder();

    expect(response.statusCode).toBe(201);
    expect(response.json()).toMatchObject({
      ...REQUEST,
      state: 'armed',
      lastLeaveBy: inMinutes(70),
      createdAt: inMinutes(0),
    });
    expect(await server.listReminders()).toEqual([response.json()]);
  });

  test('drops the token when the server has no push channel', async () => {
    const { api } = closeAfterTest(await createReminderServer(server.database.db, server.clock, [SAILING]));

    expect((await createClient(api).armReminder()).json()).toMatchObject({ state: 'armed', pushToken: null });
  });

  test('names a nested field that is invalid', async () => {
    const response = await server.armReminder({ transitOption: { ...aBus(50, 70), walkMin: 'five' } });

    expect(response.json().error.message).toMatch(/^transitOption\.walkMin: /);
  });

  test('stores the origin at 3 decimals', async () => {
    await server.armReminder({ originLat: 47.712345, originLon: -122.567891 });

    expect(await server.queryRows('select origin_lat, origin_lon from reminders')).toEqual([
      { origin_lat: 47.712, origin_lon: -122.568 },
    ]);
  });

  test('updates the existing reminder when a sailing is armed again', async () => {
    const { id } = (await server.armReminder()).json();
    const response = await server.armReminder({ leadMin: 12 });

    expect(response.statusCode).toBe(200);
    expect(await server.listReminders()).toMatchObject([{ id, leadMin: 12 }]);
  });

  test.each([
    [null, 'new-token', null],
    ['old-token', null, 'old-token'],
    ['old-token', 'new-token', 'new-token'],
  ])('keeps the delivery path when token %s is followed by %s', async (first, second, expected) => {
    await server.armReminder({ pushToken: first });

    expect((await server.armReminder({ pushToken: second })).json().pushToken).toBe(expected);
  });

  test.each([-1, 31, 2.5, '5', null])('refuses a leadMin of %p and names the range', async (leadMin) => {
    const response = await server.armReminder({ leadMin });

    expect(response.statusCode).toBe(400);
    expect(response.json().error.message).toBe('leadMin: expected whole minutes from 0 to 30');
  });

  test.each([
    [{ departed: true }, 'sailing_departed'],
    [{ cancelled: true }, 'sailing_cancelled'],
    [{ takesCars: false }, 'no_cars'],
  ])('refuses a sailing with %j', async (fields, code) => {
    server.setSailing({ ...SAILING, ...fields });

    expect(getErrorSummary(await server.armReminder())).toEqual([409, code]);
    expect(await server.listReminders()).toEqual([]);
  });

  test('refuses a sailing whose departure time has passed', async () => {
    server.clock.advance(121);

    expect(getErrorSummary(await server.armReminder())).toEqual([409, 'sailing_departed']);
  });

  test.each(['nonsense', aSailing({ scheduledDepart: inMinutes(121) }).id])(
    'refuses the unknown sailing %s',
    async (sailingId) => {
      expect(getErrorSummary(await server.armReminder({ sailingId }))).toEqual([404, 'unknown_sailing']);
    },
  );

  test('answers 503, not 404, while the timetable has not loaded', async () => {
    server.sailings.clear();

    expect(getErrorSummary(await server.armReminder())).toEqual([503, 'unavailable']);
  });

  test('passes on the refusal of the drive time source', async () => {
    server.driveTimes.getDriveTime = () => Promise.reject(new Refusal('no_road_route', 'No route.'));

    expect(getErrorSummary(await server.armReminder())).toEqual([422, 'no_road_route']);
  });

  test('refuses a transit trip with no connection', async () => {
    expect(getErrorSummary(await server.armReminder({ mode: 'transit' }))).toEqual([409, 'no_connection']);
  });

  test('no generated field causes a 500 or breaks the sweep', async () => {
    server.transit.options = [aBus(80, 100)];
    const text = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('\0', '\ud800', "'; --", '"\\'));
    const time = fc.constantFrom(inMinutes(50), inMinutes(90), '0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59');
    const transitOption = fc
      .record(
        { id: text, line: text, mode: fc.constantFrom('bus', 'walk'), departAt: time, arriveAt: time },
        { requiredKeys: [] },
      )
      .map((fields) => ({ mode: 'transit', transitOption: { ...aBus(50, 90), ...fields } }));
    const anyField = fc
      .tuple(fc.constantFrom(...Object.keys(REQUEST), 'language', 'transitOption'), fc.oneof(text, fc.jsonValue()))
      .map((entry) => Object.fromEntries([entry]));

    await fc.assert(
      fc.asyncProperty(fc.oneof(transitOption, anyField), async (fields) => {
        expect((await server.armReminder(fields)).statusCode).toBeLessThan(500);
        await server.runJob('reminderSweep');
      }),
    );
  });
});

describe('PATCH /reminders/:id', () => {
  const patchReminder = async (patch) =>
    server.sendRequest('PATCH', `/reminders/${(await server.getReminder()).id}`, patch);
  beforeEach(() => server.armReminder());

  test('a new lead moves the upcoming notice', async () => {
    const reminder = (await patchReminder({ leadMin: 30 })).json();

    expect(reminder.notices).toMatchObject([{ kind: 'timeToLeave', status: 'upcoming', dueAt: inMinutes(40) }]);
  });

  test('a new lead is accepted while the drive time source is down', async () => {
    server.driveTimes.getDriveTime = () => Promise.reject(new Error('down'));

    expect((await patchReminder({ leadMin: 0 })).json()).toMatchObject({ leadMin: 0, leaveBy: inMinutes(70) });
  });

  test('an origin sent alone reports the changed window', async () => {
    server.driveTimes.fixedMin = 35;

    const reminder = (await patchReminder({ originLat: 47.73456, originLon: -122.64 })).json();

    expect(reminder).toMatchObject({ originLat: 47.735, leaveBy: inMinutes(55), state: 'changed' });
  });

  test('a start point that the rider picks moves the window without a notice', async () => {
    server.driveTimes.fixedMin = 35;

    const reminder = (await patchReminder({ placeId: 'work', originLat: 47.735, originLon: -122.64 })).json();

    expect(reminder).toMatchObject({ placeId: 'work', lastLeaveBy: inMinutes(55), state: 'armed' });
  });

  test.each([{}, { leadMin: 31 }, { originLat: 47.7 }, { pushToken: 'other' }])('refuses %j', async (patch) => {
    expect(getErrorSummary(await patchReminder(patch))).toEqual([400, 'bad_request']);
  });

  test('refuses an expired reminder', async () => {
    await server.advanceMinutes(121);

    expect(getErrorSummary(await patchReminder({ leadMin: 1 }))).toEqual([409, 'sailing_departed']);
  });
});

describe('DELETE', () => {
  test('a deleted reminder is gone and sends nothing', async () => {
    const { id } = (await server.armReminder()).json();

    expect((await server.sendRequest('DELETE', `/reminders/${id}`)).statusCode).toBe(204);
    await server.advanceMinutes(70);

    expect(await server.listReminders()).toEqual([]);
    expect(server.relay.sent).toEqual([]);
  });

  test.each(['missing', '%00'])('the unknown id %s answers 404', async (id) => {
    expect(getErrorSummary(await server.sendRequest('DELETE', `/reminders/${id}`))).toEqual([404, 'not_found']);
  });

  test('erasing a device removes all of its rows and no others', async () => {
    const otherClient = createClient(server.api);
    await otherClient.armReminder({ leadMin: 0 });
    await server.armReminder();
    await server.advanceMinutes(65);

    await server.sendRequest('DELETE', `/reminders?device=${server.deviceId}`);

    expect(await server.queryRows('select id from devices')).toEqual([{ id: otherClient.deviceId }]);
    expect(await server.queryRows('select from notices')).toEqual([]);
  });

  test('erasing requires the device id', async () => {
    expect(getErrorSummary(await server.sendRequest('DELETE', '/reminders'))).toEqual([400, 'bad_request']);
  });
});

describe('access', () => {
  test.each([undefined, 'Bearer short', `Basic ${'a'.repeat(64)}`])(
    'the header %p answers 401',
    async (authorization) => {
      const headers = authorization ? { authorization } : {};
      const response = await server.api.inject({ method: 'POST', url: '/reminders', payload: {}, headers });

      expect(getErrorSummary(response)).toEqual([401, 'unauthorized']);
    },
  );

  test.each([
    ['GET', '/reminders?device=DEVICE', undefined, 401],
    ['DELETE', '/reminders?device=DEVICE', undefined, 401],
    ['PATCH', '/reminders/ID', { leadMin: 1 }, 404],
    ['DELETE', '/reminders/ID', undefined, 404],
  ])('%s %s by another install is refused and changes nothing', async (method, template, payload, status) => {
    const reminder = (await server.armReminder()).json();
    const url = template.replace('DEVICE', server.deviceId).replace('ID', reminder.id);

    // The other install knows the device id, and uses it as its secret.
    const response = await createClient(server.api, server.deviceId).sendRequest(method, url, payload);

    expect(response.statusCode).toBe(status);
    expect(await server.listReminders()).toEqual([reminder]);
  });

  test('a body over the size limit answers 413', async () => {
    expect(getErrorSummary(await server.armReminder({ pushToken: 'x'.repeat(17_000) }))).toEqual([413, 'too_large']);
  });
});

describe('request headers', () => {
  const createHeaders = (contentType) => ({ authorization: `Bearer ${server.secret}`, 'content-type': contentType });

  test('a DELETE with the JSON content type and no body succeeds', async () => {
    const url = `/reminders/${(await server.armReminder()).json().id}`;
    const response = await server.api.inject({ method: 'DELETE', url, headers: createHeaders('application/json') });

    expect(response.statusCode).toBe(204);
  });

  test.each(['text/plain', 'application/x-www-form-urlencoded'])(
    'a body sent as %s gets a 400 that names the header',
    async (contentType) => {
      const response = await server.api.inject({
        method: 'POST',
        url: '/reminders',
        headers: createHeaders(contentType),
        payload: JSON.stringify(REQUEST),
      });

      expect(response.json().error).toEqual({
        code: 'bad_request',
        message: 'Content-Type: expected application/json',
      });
    },
  );

  test('a 401 names the authentication scheme', async () => {
    expect((await server.api.inject('/reminders')).headers['www-authenticate']).toBe('Bearer');
  });
});
