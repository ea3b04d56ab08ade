import { once } from 'node:events';
import { createServer } from 'node:http';
import { setTimeout } from 'node:timers/promises';

import { createCalendarRow, createZip, formatGtfsFiles } from '../../../dev/server/transit/gtfsFiles';
import { findCurrentVersion } from '../../../server/imports/dataset';
import { downloadBytes } from '../../../server/transit/download';
import { importFeeds, refreshFeeds } from '../../../server/transit/importFeeds';
import { getDatasetDirectory } from '../../../server/transit/timetable';
import { createTemporaryDirectory } from '../../support/temporaryDirectory';
import { createFeed, startAgencyServer, startTransit } from '../../support/transit';

const TODAY = '2027-01-12';

function createEdition(trips, firstDate = '2027-01-01') {
  const calendar = [createCalendarRow('daily', '1111111', firstDate, '2027-12-31')];
  return createZip(formatGtfsFiles(createFeed(trips, { calendar })));
}

const OLD_EDITION = createEdition({ Old: 'Home 12:00, Dock 12:30' });
const NEW_TRIPS = { New: 'Home 12:10, Dock 12:40' };

/** Imports each of `bodies` by URL, and returns the data directory. */
async function importByUrl(bodies) {
  const origin = await startAgencyServer(bodies);
  const dataDir = createTemporaryDirectory();
  await importFeeds(
    dataDir,
    Object.keys(bodies).map((path) => ({ location: origin + path, realtimeUrl: null })),
  );
  return dataDir;
}

test('a running server downloads a new edition in a child process and serves it', async () => {
  const bodies = { '/a.zip': OLD_EDITION };
  const transit = await startTransit(await importByUrl(bodies));
  bodies['/a.zip'] = createEdition(NEW_TRIPS);

  await transit.advanceTime(1);
  while (!transit.getSources().transitRefresh.healthy) await setTimeout(50, undefined, { ref: false });
  await transit.advanceTime(1);

  expect(await transit.findSummaries('13:00')).toEqual(['12:08 New 12:40']);
});

test('an unchanged download publishes nothing', async () => {
  const dataDir = await importByUrl({ '/a.zip': OLD_EDITION });
  const before = await findCurrentVersion(getDatasetDirectory(dataDir));

  await refreshFeeds(dataDir, TODAY);

  expect(await findCurrentVersion(getDatasetDirectory(dataDir))).toEqual(before);
});

test('the old edition serves until the first date of one that is published early', async () => {
  const bodies = { '/a.zip': OLD_EDITION };
  const dataDir = await importByUrl(bodies);
  bodies['/a.zip'] = createEdition(NEW_TRIPS, '2027-01-16');

  await refreshFeeds(dataDir, TODAY);

  const transit = await startTransit(dataDir);
  expect(await transit.findOptions('2027-01-15T13:00:00-08:00')).toMatchObject({
    options: [{ line: 'Old' }],
    expired: [],
  });
  expect(await transit.findOptions('2027-01-16T13:00:00-08:00')).toMatchObject({
    options: [{ line: 'New' }],
    expired: [],
  });
});

test('a feed whose download is invalid keeps its edition while another is updated', async () => {
  const bodies = { '/a.zip': OLD_EDITION, '/b.zip': createEdition({ Early: 'Home 06:00, Dock 06:30' }) };
  const dataDir = await importByUrl(bodies);
  Object.assign(bodies, { '/a.zip': '<html>Down for maintenance</html>', '/b.zip': createEdition(NEW_TRIPS) });

  await expect(refreshFeeds(dataDir, TODAY)).rejects.toThrow('/a.zip: not a readable zip file');

  expect(await (await startTransit(dataDir)).findSummaries('13:00')).toEqual(['12:08 New 12:40', '11:58 Old 12:30']);
});

test('a download error names the address without its query', async () => {
  const origin = await startAgencyServer({});
  await expect(downloadBytes(`${origin}/a.zip?key=secret`, { timeoutMs: 30_000, maxBytes: 10 })).rejects.toMatchObject({
    message: `${origin}/a.zip: the server answered with status 404.`,
  });
});

test('a download over the size limit is refused', async () => {
  const origin = await startAgencyServer({ '/a.zip': OLD_EDITION });
  await expect(downloadBytes(`${origin}/a.zip`, { timeoutMs: 30_000, maxBytes: 10 })).rejects.toThrow('over 10 bytes');
});

test('a download that hangs fails at its timeout', async () => {
  const silentServer = createServer().listen(0, '127.0.0.1');
  await once(silentServer, 'listening');
  const url = `http://127.0.0.1:${silentServer.address().port}/a.zip`;

  const error = await downloadBytes(url, { timeoutMs: 50, maxBytes: 10 }).catch((reason) => reason);
  silentServer.close().closeAllConnections();

  expect(error.message).toBe(`${url}: the download failed (TimeoutError).`);
});
