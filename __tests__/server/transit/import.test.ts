import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

import fc from 'fast-check';

import { importTables } from '../../../dev/server/transit';
import { createZip, formatGtfsFiles, formatGtfsTime, writeGtfsDirectory } from '../../../dev/server/transit/gtfsFiles';
import { UsageError } from '../../../server/command';
import { findCurrentVersion } from '../../../server/imports/dataset';
import { ignoreProgress } from '../../../server/imports/progress';
import { parseFeedSources } from '../../../server/transit/arguments';
import { openLocalArchive, openZip } from '../../../server/transit/gtfs/archive';
import { compileFeed } from '../../../server/transit/gtfs/compile';
import { parseTime } from '../../../server/transit/gtfs/fields';
import { getDatasetDirectory } from '../../../server/transit/timetable';
import { createTemporaryDirectory } from '../../support/temporaryDirectory';
import { createFeed, startTransit, startTransitWithFeeds } from '../../support/transit';

const TRIPS = { A: 'Home 08:00, Hub 08:10, Dock 08:30', B: 'Home 13:00, Dock 13:30' };
const FILES = formatGtfsFiles(createFeed(TRIPS));

const compileFiles = async (files) => compileFeed(openZip('feed.zip', createZip(files)), ignoreProgress);
const mapFiles = (mapEntry) => Object.fromEntries(Object.entries(FILES).map(mapEntry));
const mapTexts = (mapText) => mapFiles(([name, text]) => [name, mapText(text)]);

describe('variants of a feed', () => {
  test.each([
    ['a byte-order mark and CRLF', mapTexts((text) => `\ufeff${text.replaceAll('\n', '\r\n')}`)],
    ['quoted fields', mapTexts((text) => text.replace(/[^,\n]+/g, '"$&"'))],
    ['spaces and blank rows', mapTexts((text) => text.replaceAll(',', ' , ').replaceAll('\n', '\n\n'))],
    ['semicolons and decimal commas', mapTexts((text) => text.replaceAll(',', ';').replaceAll('.', ','))],
    ['times without a leading zero or seconds', mapTexts((text) => text.replace(/0?(\d+:\d\d):00/g, '$1'))],
    ['12-hour times', mapTexts((text) => text.replace(/13(:\d\d:00)/g, '1$1 PM'))],
    ['ISO dates', mapTexts((text) => text.replace(/2027(\d\d)(\d\d)/g, '2027-$1-$2'))],
    ['a repeated last row', mapTexts((text) => text.replace(/.+\n$/, '$&$&'))],
    ['upper-case file names', mapFiles(([name, text]) => [name.toUpperCase(), text])],
    ['a zipped directory', { ...mapFiles(([name, text]) => [`gtfs/${name}`, text]), '__MACOSX/gtfs/._stops.txt': 'x' }],
    [
      'empty optional files',
      { ...FILES, 'frequencies.txt': '', 'calendar_dates.txt': 'service_id,date,exception_type' },
    ],
    ['optional files of one newline', { ...FILES, 'frequencies.txt': '\n', 'calendar_dates.txt': '\r\n' }],
    [
      'optional files of a byte-order mark',
      { ...FILES, 'frequencies.txt': '\ufeff', 'calendar_dates.txt': '\ufeff\n' },
    ],
  ])('%s give the same feed', async (_name, files) => {
    expect(await compileFiles(files)).toEqual(await compileFiles(FILES));
  });

  test('a feed nested in a directory gives the same feed', async () => {
    const directory = createTemporaryDirectory();
    await writeGtfsDirectory(join(directory, 'gtfs'), createFeed(TRIPS));

    expect(await compileFeed(await openLocalArchive(directory), ignoreProgress)).toEqual(await compileFiles(FILES));
  });

  test('rows in any order give the same options', async () => {
    const feed = createFeed(TRIPS);
    feed.stop_times.reverse();
    expect(await (await startTransitWithFeeds(feed)).findSummaries('09:00')).toEqual(['07:58 A 08:30']);
  });

  test('on-demand rows and stops without coordinates are skipped', async () => {
    const feed = createFeed(TRIPS);
    feed.stops.push({ stop_id: 'Stairs', location_type: 3 });
    feed.stop_times.push({ trip_id: 'A', stop_sequence: 9, start_pickup_drop_off_window: '09:00:00' });
    expect(await compileFiles(formatGtfsFiles(feed))).toEqual(await compileFiles(FILES));
  });

  test('a name loses its line breaks and control characters', async () => {
    const { stops } = await compileFiles({
      ...FILES,
      'stops.txt': FILES['stops.txt'].replace(',Home', ',"Home\n\tStreet\0"'),
    });
    expect(stops[0].name).toBe('Home Street');
  });

  test('parseTime inverts formatGtfsTime', () => {
    fc.assert(
      fc.property(fc.nat(72 * 3600 - 1), (seconds) => parseTime({ time: formatGtfsTime(seconds) }, 'time') === seconds),
    );
  });
});

describe('an invalid feed', () => {
  test.each([
    ['stop_times', 1, { arrival_time: '8h10' }, 'line 3: arrival_time "8h10" is not a time'],
    ['stop_times', 1, { stop_id: 'Nowhere' }, 'line 3: stop_id "Nowhere" is not in stops.txt'],
    ['stop_times', 1, { trip_id: 'Z' }, 'line 3: trip_id "Z" is not in trips.txt'],
    ['stop_times', 1, { stop_sequence: 1 }, 'line 3: trip "A" has stop_sequence 1 twice'],
    ['stop_times', 1, { pickup_type: 9 }, 'line 3: pickup_type "9" is not a whole number from 0 to 3'],
    ['stop_times', 2, { arrival_time: '00:30:00' }, 'line 4: trip "A" goes back in time'],
    ['stop_times', 2, { arrival_time: '', departure_time: '' }, 'line 4: trip "A" needs a time at its first and last'],
    ['stops', 0, { stop_lat: -122.6 }, 'line 2: stop_lat "-122.6" is not a number from -90 to 90'],
    ['stops', 1, { stop_id: 'Home' }, 'line 3: stop_id "Home" is defined twice'],
    ['trips', 1, { service_id: 'never' }, 'line 3: service_id "never" is not in calendar.txt'],
    ['calendar', 0, { end_date: '20270231' }, 'line 2: end_date "20270231" is not a date'],
    ['calendar', 0, { end_date: '01/02/2028' }, 'line 2: end_date "01/02/2028" is not a date'],
    [
      'agency',
      0,
      { agency_timezone: 'Europe/Paris' },
      'line 2: agency_timezone "Europe/Paris" is not America/Los_Angeles',
    ],
  ])('%s row %i with %j is named by file and line', async (table, rowIndex, fields, expected) => {
    const feed = createFeed(TRIPS);
    Object.assign(feed[table][rowIndex], fields);
    await expect(compileFiles(formatGtfsFiles(feed))).rejects.toThrow(`feed.zip: ${table}.txt, ${expected}`);
  });

  test.each(['agency.txt', 'routes.txt', 'stops.txt', 'trips.txt', 'stop_times.txt'])(
    'a missing %s is named',
    async (name) => {
      const { [name]: removed, ...files } = FILES;
      await expect(compileFiles(files)).rejects.toThrow(`feed.zip: ${name} is missing`);
    },
  );

  test('a blank required file is named', async () => {
    await expect(compileFiles({ ...FILES, 'stops.txt': '\n' })).rejects.toThrow('stops.txt, line 1: the file is empty');
  });

  test('an optional file with an unreadable header is not taken for empty', async () => {
    const files = { ...FILES, 'calendar_dates.txt': '"service_id,date,exception_type\ndaily,20270112,2\n' };
    await expect(compileFiles(files)).rejects.toThrow('calendar_dates.txt, line 1: no header');
  });

  test('a truncated zip is refused', () => {
    expect(() => openZip('feed.zip', createZip(FILES).slice(0, 300))).toThrow('feed.zip: not a readable zip file');
  });

  test('frequencies that expand past the limit are refused', async () => {
    const frequencies = Array(400).fill({
      trip_id: 'A',
      start_time: '0:00:00',
      end_time: '71:00:00',
      headway_secs: 10,
    });
    await expect(compileFiles(formatGtfsFiles(createFeed(TRIPS, { frequencies })))).rejects.toThrow(
      'over 20,000,000 stop times',
    );
  });

  test('any damage to a file gives a feed or a usage error', async () => {
    const damage = [fc.constantFrom(...Object.keys(FILES)), fc.nat(250), fc.nat(12), fc.string({ maxLength: 4 })];
    await fc.assert(
      fc.asyncProperty(...damage, async (name, offset, removedCount, inserted) => {
        const text = FILES[name].slice(0, offset) + inserted + FILES[name].slice(offset + removedCount);
        const result = await compileFiles({ ...FILES, [name]: text }).catch((error) => error);
        return result instanceof UsageError || result.trips.length > 0;
      }),
    );
  });
});

describe('a running server', () => {
  const laterFeed = createFeed({ C: 'Home 08:20, Dock 08:50' });

  test('picks up a new import', async () => {
    const transit = await startTransitWithFeeds(createFeed(TRIPS));
    expect(await transit.findSummaries('09:00')).toEqual(['07:58 A 08:30']);

    await importTables(transit.dataDir, [laterFeed]);
    await transit.advanceTime(1);

    expect(await transit.findSummaries('09:00')).toEqual(['08:18 C 08:50']);
  });

  test('keeps the old timetable when one feed of an import is invalid', async () => {
    const transit = await startTransitWithFeeds(createFeed(TRIPS));

    await expect(
      importTables(transit.dataDir, [laterFeed, createFeed({ D: 'Home noon, Dock 13:00' })]),
    ).rejects.toThrow('line 2');
    await transit.advanceTime(1);

    expect(await transit.findSummaries('09:00')).toEqual(['07:58 A 08:30']);
  });

  test('starts with a damaged timetable, and refuses transit queries', async () => {
    const { dataDir } = await startTransitWithFeeds(createFeed(TRIPS));
    await writeFile(
      join((await findCurrentVersion(getDatasetDirectory(dataDir))).directory, 'timetable.v8'),
      'damaged',
    );

    await expect((await startTransit(dataDir)).findOptions('09:00')).rejects.toMatchObject({ code: 'not_imported' });
  });
});

describe('the command line', () => {
  test('--realtime belongs to the feed before it', async () => {
    const directory = createTemporaryDirectory();
    expect(
      await parseFeedSources(['http://127.0.0.1/a.zip', '--realtime', 'http://127.0.0.1/a.pb', directory, directory]),
    ).toEqual([
      { location: 'http://127.0.0.1/a.zip', realtimeUrl: 'http://127.0.0.1/a.pb' },
      { location: directory, realtimeUrl: null },
    ]);
  });

  test.each([
    [[], 'Usage: npm run import:transit'],
    [['absent.zip'], 'absent.zip: no such file.'],
    [['ftp://127.0.0.1/a.zip'], 'not an http(s) address'],
    [['--realtime', 'http://127.0.0.1/a.pb', '.'], 'Put each --realtime URL after the feed'],
  ])('%j is refused', async (args, expected) => {
    await expect(parseFeedSources(args)).rejects.toThrow(expected);
  });

  test('imports a zip into DATA_DIR and prints what it read', async () => {
    const dataDir = createTemporaryDirectory();
    await writeFile(join(dataDir, 'feed.zip'), createZip(FILES));

    const args = ['--import', 'tsx', 'server/transit/import.ts', join(dataDir, 'feed.zip')];
    const { stdout } = await promisify(execFile)(process.execPath, args, {
      env: { ...process.env, DATA_DIR: dataDir },
    });

    expect(stdout).toContain('Test Transit: 3 stops, 2 trips, 2027-01-01 to 2027-12-31');
    expect(await (await startTransit(dataDir)).findSummaries('09:00')).toEqual(['07:58 A 08:30']);
  });
});
