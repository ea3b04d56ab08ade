import { createCalendarRow } from '../../../dev/server/transit/gtfsFiles';
import { createFeed, startTransitWithFeeds, STOPS } from '../../support/transit';

const NEAR_HOME = { lat: STOPS.Home.lat + 0.002, lon: STOPS.Home.lon };
const WINSLOW = { lat: 47.628, lon: -122.518 };

async function findSummaries(trips, arriveBy, tables = {}) {
  return (await startTransitWithFeeds(createFeed(trips, tables))).findSummaries(arriveBy);
}

describe('options', () => {
  test('an option lists its walks and rides, and takes the mode of its longest ride', async () => {
    const feed = createFeed({ A: 'Home 12:00, Hub 12:10', B: 'Across 12:20, Dock 12:40' });
    Object.assign(feed.routes[1], { route_type: 0, route_long_name: 'Island Line' });
    feed.trips[1].trip_headsign = 'Winslow';

    const { options } = await (await startTransitWithFeeds(feed)).findOptions('13:00', NEAR_HOME);

    const getTimes = (start, end) => ({
      departAt: `2027-01-12T${start}:00-08:00`,
      arriveAt: `2027-01-12T${end}:00-08:00`,
    });
    expect(options).toMatchObject([{ mode: 'rail', line: 'B', walkMin: 7, ...getTimes('11:54', '12:40') }]);
    expect(options[0].legs).toMatchObject([
      { mode: 'walk', from: null, to: 'Home', ...getTimes('11:54', '11:58') },
      { mode: 'bus', line: 'A', from: 'Home', to: 'Hub', lateMin: null, ...getTimes('12:00', '12:10') },
      { mode: 'walk', from: 'Hub', to: 'Across', ...getTimes('12:10', '12:13') },
      {
        mode: 'rail',
        lineName: 'Island Line',
        headsign: 'Winslow',
        agency: 'Test Transit',
        ...getTimes('12:20', '12:40'),
      },
    ]);
  });

  test('an arrival at the deadline counts, and one a second later does not', async () => {
    const trips = { A: 'Home 12:00, Dock 12:30', B: 'Home 12:05, Dock 12:30:01' };
    expect(await findSummaries(trips, '2027-01-12T12:30:00-08:00')).toEqual(['11:58 A 12:30']);
  });

  test('departures round down and arrivals round up', async () => {
    expect(await findSummaries({ A: 'Home 12:00:59, Dock 12:30:01' }, '13:00')).toEqual(['11:58 A 12:31']);
  });

  test('a trip that another overtakes is left out', async () => {
    const trips = {
      Early: 'Home 11:00, Dock 11:40',
      Local: 'Home 12:00, Dock 12:40',
      Express: 'Home 12:05, Dock 12:30',
    };
    expect(await findSummaries(trips, '13:00')).toEqual(['12:03 Express 12:30', '10:58 Early 11:40']);
  });

  test('a journey starts at most three hours before the deadline', async () => {
    const trips = { A: 'Home 10:01, Dock 10:20', B: 'Home 10:02, Dock 10:30' };
    expect(await findSummaries(trips, '13:00')).toEqual(['10:00 B 10:30']);
  });

  test('a full list still holds the latest option with 6 minutes to spare', async () => {
    const frequencies = [
      { trip_id: 'A', start_time: '12:00:00', end_time: '13:00:00', headway_secs: 60, exact_times: 1 },
    ];
    const summaries = await findSummaries({ A: 'Home 12:00, Dock 12:30' }, '13:00', { frequencies });
    expect(summaries.map((summary) => summary.slice(-5))).toEqual([
      '13:00',
      '12:59',
      '12:58',
      '12:57',
      '12:56',
      '12:54',
    ]);
  });

  test('a journey keeps its id when the deadline and the origin move', async () => {
    const transit = await startTransitWithFeeds(createFeed({ A: 'Home 12:00, Dock 12:30' }));
    const [first, second] = [await transit.findOptions('12:40'), await transit.findOptions('12:47', NEAR_HOME)];
    expect(second.options[0].id).toBe(first.options[0].id);
  });

  test('a state ferry is never a leg', async () => {
    const agency = ['Test Transit', 'Washington State Ferries'].map((name, id) => ({
      agency_id: id,
      agency_name: name,
      agency_timezone: 'America/Los_Angeles',
    }));
    const routes = ['Taxi', 'State'].map((name, id) => ({ route_id: name, agency_id: id, route_type: 4 }));
    const trips = { Taxi: 'Home 12:00, Dock 12:30', State: 'Home 12:20, Dock 12:40' };
    expect(await findSummaries(trips, '13:00', { agency, routes })).toEqual(['11:58 Taxi 12:30']);
  });
});

describe('transfers', () => {
  test.each([
    ['Hub 12:12', ['11:58 A+B 12:40']],
    ['Hub 12:11', []],
    ['Across 12:15', ['11:58 A+B 12:40']],
    ['Across 12:14', []],
  ])('after an arrival at Hub at 12:10, a departure from %s gives %j', async (call, expected) => {
    expect(await findSummaries({ A: 'Home 12:00, Hub 12:10', B: `${call}, Dock 12:40` }, '13:00')).toEqual(expected);
  });

  test('a journey crosses two feeds that use the same ids', async () => {
    const transit = await startTransitWithFeeds(
      createFeed({ A: 'Home 12:00, Hub 12:10' }),
      createFeed({ A: 'Across 12:20, Dock 12:40' }),
    );
    expect(await transit.findSummaries('13:00')).toEqual(['11:58 A+A 12:40']);
  });

  test.each([
    ['12:04', ['11:58 Direct 12:40']],
    ['12:05', ['12:03 A+B 12:40', '11:58 Direct 12:40']],
  ])('a transfer must save five minutes: a first ride at %s gives %j', async (time, expected) => {
    const trips = { Direct: 'Home 12:00, Dock 12:40', A: `Home ${time}, Hub 12:15`, B: 'Hub 12:20, Dock 12:40' };
    expect(await findSummaries(trips, '13:00')).toEqual(expected);
  });
});

describe('stop times', () => {
  test.each([
    ['Home 12:00 pickup_type=1, Dock 12:30', 0],
    ['Home 12:00 pickup_type=2, Dock 12:30', 0],
    ['Home 12:00 pickup_type=3, Dock 12:30', 1],
    ['Home 12:00, Dock 12:30 drop_off_type=1', 0],
    ['Home 12:00 drop_off_type=1, Hub 12:10 pickup_type=1 drop_off_type=1, Dock 12:30 pickup_type=1', 1],
  ])('"%s" gives %i options', async (calls, expectedCount) => {
    expect(await findSummaries({ A: calls }, '13:00')).toHaveLength(expectedCount);
  });

  test('a stop without a time is interpolated by distance', async () => {
    const transit = await startTransitWithFeeds(createFeed({ A: 'Home 12:00, Hub, Dock 12:30' }));
    expect(await transit.findSummaries('13:00', STOPS.Hub)).toEqual(['12:15 A 12:30']);
  });

  test.each([
    [1, ['12:18 A 12:50', '11:58 A 12:30']],
    [0, ['12:18 A 13:10', '11:58 A 12:50']],
  ])('frequencies with exact_times=%i give %j', async (exactTimes, expected) => {
    const frequencies = [
      { trip_id: 'A', start_time: '12:00:00', end_time: '12:40:00', headway_secs: 1200, exact_times: exactTimes },
    ];
    expect(await findSummaries({ A: 'Home 06:00, Dock 06:30' }, '14:00', { frequencies })).toEqual(expected);
  });
});

describe('calendars', () => {
  const trips = { A: 'Home 12:00, Dock 12:30' };
  const weekdays = [createCalendarRow('daily', '1111100', '2027-01-01', '2027-12-31')];
  const exceptions = [
    { service_id: 'daily', date: '20270118', exception_type: 2 },
    { service_id: 'daily', date: '20270123', exception_type: 1 },
  ];

  test.each([
    ['a Friday', '2027-01-15', 1],
    ['a Saturday', '2027-01-16', 0],
    ['a removed Monday', '2027-01-18', 0],
    ['an added Saturday', '2027-01-23', 1],
    ['the last date', '2027-12-31', 1],
  ])('a weekday service on %s (%s) gives %i options', async (_name, date, expectedCount) => {
    const tables = { calendar: weekdays, calendar_dates: exceptions };
    expect(await findSummaries(trips, `${date}T13:00:00-08:00`, tables)).toHaveLength(expectedCount);
  });

  test('a feed needs no calendar.txt', async () => {
    const { calendar, ...feed } = createFeed(trips, { calendar_dates: exceptions });
    expect(await (await startTransitWithFeeds(feed)).findSummaries('2027-01-23T13:00:00-08:00')).toHaveLength(1);
  });

  test.each([
    ['Saturday', '2027-01-16', ['23:48 A 00:20']],
    ['Monday', '2027-01-18', []],
  ])('a weekday trip past 24:00 belongs to the day before: early on %s', async (_name, date, expected) => {
    const summaries = await findSummaries({ A: 'Home 23:50, Dock 24:20' }, `${date}T00:45:00-08:00`, {
      calendar: weekdays,
    });
    expect(summaries).toEqual(expected);
  });

  test('a journey transfers from one service day to the next', async () => {
    expect(await findSummaries({ A: 'Home 24:05, Hub 24:15', B: 'Hub 00:20, Dock 00:40' }, '01:00')).toEqual([
      '00:03 A+B 00:40',
    ]);
  });

  test.each([
    ['Home 05:00, Dock 05:30', '2027-03-14T06:00:00-07:00', '2027-03-14T05:30:00-07:00'],
    ['Home 25:50, Dock 26:20', '2027-03-14T04:00:00-07:00', '2027-03-14T03:20:00-07:00'],
    ['Home 00:10, Dock 00:40', '2027-03-13T23:50:00-08:00', '2027-03-13T23:40:00-08:00'],
    ['Home 05:00, Dock 05:30', '2027-11-07T06:00:00-08:00', '2027-11-07T05:30:00-08:00'],
    ['Home 25:50, Dock 26:20', '2027-11-07T02:00:00-08:00', '2027-11-07T01:20:00-08:00'],
  ])('on a daylight-saving night, "%s" for %s arrives at %s', async (calls, arriveBy, expected) => {
    const { options } = await (await startTransitWithFeeds(createFeed({ A: calls }))).findOptions(arriveBy);
    expect(options.map((option) => option.arriveAt)).toEqual([expected]);
  });
});

describe('walking', () => {
  const createWinslowFeed = (calls) => {
    const feed = createFeed({ A: calls });
    feed.stops.push({ stop_id: 'Winslow', stop_name: 'Winslow', stop_lat: WINSLOW.lat, stop_lon: WINSLOW.lon });
    return feed;
  };

  test.each([
    ['12:02', ['12:41 walk 12:54', '11:58 A 12:02']],
    ['12:15', ['12:41 walk 12:54']],
  ])('near the terminal, a ride from 12:00 to %s gives %j', async (time, expected) => {
    const transit = await startTransitWithFeeds(createWinslowFeed(`Winslow 12:00, Dock ${time}`));
    expect(await transit.findSummaries('13:00', WINSLOW)).toEqual(expected);
  });

  test('a start across the harbour has no walk to the terminal or to its stop', async () => {
    const transit = await startTransitWithFeeds(createFeed({ A: 'Home 12:00, Dock 12:30' }));
    expect(await transit.findOptions('13:00', { lat: 47.615, lon: -122.515 })).toMatchObject({
      options: [],
      stopNearby: false,
    });
  });
});

describe('expired feeds', () => {
  const createExpiredFeed = (calls, name = 'Old Transit') =>
    createFeed(
      { Old: calls },
      {
        agency: [{ agency_name: name, agency_timezone: 'America/Los_Angeles' }],
        calendar: [createCalendarRow('daily', '1111111', '2026-01-01', '2027-01-11')],
      },
    );
  const currentFeed = createFeed({ A: 'Home 12:00, Dock 12:30' });

  test.each(['2027-01-12', '2025-12-31'])('%s, outside the only feed, is refused', async (date) => {
    const transit = await startTransitWithFeeds(createExpiredFeed('Home 12:00, Dock 12:30'));
    await expect(transit.findOptions(`${date}T13:00:00-08:00`)).rejects.toMatchObject({
      code: 'timetable_expired',
      message: `The timetable of Old Transit does not cover ${date}.`,
    });
  });

  test('an expired feed that serves the start is named beside the options of another', async () => {
    const transit = await startTransitWithFeeds(createExpiredFeed('Home 12:00, Hub 12:30'), currentFeed);
    expect(await transit.findOptions('13:00')).toMatchObject({ options: [{ line: 'A' }], expired: ['Old Transit'] });
  });

  test('an expired feed that serves the start is refused when no other has an option', async () => {
    const transit = await startTransitWithFeeds(createExpiredFeed('Home 12:00, Hub 12:30'), currentFeed);
    await expect(transit.findOptions('09:00')).rejects.toMatchObject({ code: 'timetable_expired' });
  });

  test.each([
    ['13:00', []],
    ['09:00', ['Old Transit']],
  ])('an expired feed elsewhere is named only when there is no option: %s gives %j', async (arriveBy, expected) => {
    const transit = await startTransitWithFeeds(createExpiredFeed('Hub 12:00, Across 12:05'), currentFeed);
    expect((await transit.findOptions(arriveBy)).expired).toEqual(expected);
  });

  test('a feed is not expired when another edition of it covers the date', async () => {
    const transit = await startTransitWithFeeds(
      createExpiredFeed('Home 12:00, Hub 12:30', 'Test Transit'),
      currentFeed,
    );
    expect((await transit.findOptions('13:00')).expired).toEqual([]);
  });

  test('an expired feed makes the source unhealthy', async () => {
    const transit = await startTransitWithFeeds(createExpiredFeed('Hub 12:00, Across 12:05'), currentFeed);
    expect(transit.getSources().transit.healthy).toBe(false);
  });
});
