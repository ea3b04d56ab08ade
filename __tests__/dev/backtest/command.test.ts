import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { runBacktest } from '../../../bench/backtest/command';
import { listDepartureFiles, readDepartureFiles } from '../../../bench/backtest/departureFiles';
import { UsageError } from '../../../server/command';
import { pacificIso } from '../../../server/pacific';
import { createTemporaryDirectory } from '../../support/temporaryDirectory';

const HEADER = 'Vessel, Departing, Arriving, Scheduled Depart, Actual Depart, Est. Arrival, Date ';
const ROW = 'Tacoma,Colman,Bainbridge,13:05,13:20,13:52,01/12/2027,';

function writeDepartures(rows, directory = createTemporaryDirectory()) {
  mkdirSync(directory, { recursive: true });
  writeFileSync(join(directory, 'Tacoma.csv'), [HEADER, ...rows].join('\n'));
  return directory;
}

const readRows = (...rows) => readDepartureFiles([join(writeDepartures(rows), 'Tacoma.csv')]);

describe('readDepartureFiles', () => {
  test.each([
    ROW,
    'Tacoma,COLMAN,bainbridge,1:05 PM,1:20 pm,13:52:00,1/12/27',
    ' Tacoma , Seattle , Bainbridge Island ,13:05,13:20,13:52,2027-01-12',
  ])('reads %s', async (row) => {
    expect(await readRows(row)).toEqual([
      {
        vesselName: 'Tacoma',
        departTerminalId: 7,
        arriveTerminalId: 3,
        scheduledDepart: new Date('2027-01-12T13:05:00-08:00'),
        leftDock: new Date('2027-01-12T13:20:00-08:00'),
        eta: new Date('2027-01-12T13:52:00-08:00'),
      },
    ]);
  });

  test.each([
    ['after midnight', '23:50,00:05,00:40,01/12/2027', '2027-01-13T00:05:00-08:00'],
    ['early, before midnight', '00:01,23:59,00:30,01/12/2027', '2027-01-11T23:59:00-08:00'],
    ['after the clocks go forward', '01:55,03:05,03:40,03/14/2027', '2027-03-14T03:05:00-07:00'],
    ['early, in the repeated hour', '02:00,01:59,02:30,11/07/2027', '2027-11-07T01:59:00-08:00'],
  ])('dates a departure %s', async (_name, fields, expected) => {
    const [{ leftDock }] = await readRows(`Tacoma,Colman,Bainbridge,${fields}`);
    expect(pacificIso(leftDock)).toBe(expected);
  });

  test('a vessel name in another letter case is the same vessel', async () => {
    const rows = await readRows(ROW, ROW.replace('Tacoma', 'TACOMA'));
    expect(rows.map(({ vesselName }) => vesselName)).toEqual(['Tacoma', 'Tacoma']);
  });

  test('an arrival of 00:00 is unknown', async () => {
    expect(await readRows('Tacoma,Colman,,23:05,23:20,00:00,01/12/2027')).toMatchObject([{ eta: null }]);
  });

  test.each([
    ['from another terminal', 'Tokitae,Clinton,Mukilteo,13:05,13:20,13:52,01/12/2027'],
    ['with no departure time', 'Tacoma,Colman,Bainbridge,13:05,,,01/12/2027'],
  ])('a row %s is skipped', async (_name, row) => {
    expect(await readRows(row)).toEqual([]);
  });

  test.each([
    ['Tacoma,Colman,Bainbridge,25:05,13:20,13:52,01/12/2027', 'Scheduled Depart is "25:05"; expected HH:MM.'],
    ['Tacoma,Colman,Bainbridge,13:05,13:20,13:52,31/01/2027', 'Date is "31/01/2027"; expected MM/DD/YYYY.'],
    ['Tacoma,Colman,Bainbridge,13:05', 'Date is ""; expected MM/DD/YYYY.'],
    [',Colman,Bainbridge,13:05,13:20,13:52,01/12/2027', 'Vessel is ""; expected a name.'],
  ])('rejects %s', async (row, reason) => {
    await expect(readRows(ROW, row)).rejects.toThrow(`Tacoma.csv, line 3: ${reason}`);
  });

  test('the root of the recordings is accepted', async () => {
    const root = createTemporaryDirectory();
    writeDepartures([ROW], join(root, 'series', 'departures'));
    expect(await listDepartureFiles(root)).toHaveLength(1);
  });
});

describe('runBacktest', () => {
  const directory = writeDepartures([ROW, 'Tacoma,Bainbridge,Colman,13:55,14:12,14:44,01/12/2027,']);
  const FROM = ['--from', '2027-01-12'];

  test('the report has a row for the route at each horizon', async () => {
    const lines = (await runBacktest([directory, ...FROM])).split('\n');
    expect(lines.filter((line) => line.startsWith('sea-bi')).map((line) => line.replace(/ +/g, ' '))).toEqual([
      'sea-bi 2 16.00 0% 16.00 0% 8.50 50% 8.50 50% 1.00 50.0%',
      'sea-bi 2 16.00 0% 16.00 0% 16.00 0% 16.00 0% 1.00 0.0%',
    ]);
  });

  test('--out writes one row for each departure and horizon', async () => {
    const outputPath = join(createTemporaryDirectory(), 'forecasts.csv');
    await runBacktest([directory, ...FROM, '--out', outputPath]);
    expect(readFileSync(outputPath, 'utf8').split('\n')).toEqual([
      'vessel,terminalId,scheduled,horizonMin,forecastMin,lowMin,highMin',
      'Tacoma,7,2027-01-12T13:05:00-08:00,30,0,0,3',
      'Tacoma,7,2027-01-12T13:05:00-08:00,60,0,0,3',
      'Tacoma,3,2027-01-12T13:55:00-08:00,30,15,11,22',
      'Tacoma,3,2027-01-12T13:55:00-08:00,60,0,0,5',
      '',
    ]);
  });

  test.each([
    ['Expected exactly one DIR.', FROM],
    ['--from is required.', [directory]],
    ['--from is "2027-02-30"', [directory, '--from', '2027-02-30']],
    ['is after the last service day, 2027-01-12.', [directory, '--from', '2027-01-13']],
    ['not a readable directory (ENOENT).', [join(directory, 'missing'), ...FROM]],
    ['the directory has no .csv file.', [createTemporaryDirectory(), ...FROM]],
    ['no row departs from a terminal that Dockward covers.', [writeDepartures([]), ...FROM]],
    ['not a writable file (ENOENT).', [directory, ...FROM, '--out', join(directory, 'missing', 'out.csv')]],
    ['is one of the input files.', [directory, ...FROM, '--out', join(directory, 'Tacoma.csv')]],
  ])('reports "%s" as a usage error', async (message, args) => {
    const result = runBacktest(args);
    await expect(result).rejects.toThrow(message);
    await expect(result).rejects.toBeInstanceOf(UsageError);
  });
});
