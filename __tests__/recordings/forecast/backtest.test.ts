import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { recording } from '../../support/recordings';

const TIMEOUT_MS = 180_000;

/** Runs the command itself, which is several times faster than the same code in Jest's sandbox. */
async function runBacktest(fromDate) {
  const args = ['--import', 'tsx', 'bench/backtest/main.ts', recording('series', 'departures'), '--from', fromDate];
  const { stdout } = await promisify(execFile)(process.execPath, args);
  const [at30, at60] = stdout.match(/^All routes.*/gm).map((line) => {
    const [peerErrorMin, , modelErrorMin, , , coveragePercent] = line.split(/\s+/).slice(-6).map(parseFloat);
    return { peerErrorMin, modelErrorMin, coveragePercent };
  });
  return { 30: at30, 60: at60 };
}

describe.each(['2024-05-03', '2024-05-31'])('replayed from %s', (fromDate) => {
  let totals;

  beforeAll(async () => {
    totals = await runBacktest(fromDate);
  }, TIMEOUT_MS);

  test('the peer rule has its reference error of about 3.5 minutes, 30 minutes ahead', () => {
    expect(Math.abs(totals[30].peerErrorMin - 3.5)).toBeLessThan(0.15);
  });

  test.each([30, 60])("the mean error is at most 0.75 of the peer rule's, %d minutes ahead", (horizonMin) => {
    const { modelErrorMin, peerErrorMin } = totals[horizonMin];
    expect(modelErrorMin / peerErrorMin).toBeLessThanOrEqual(0.75);
  });

  test.each([30, 60])('the range covers 75 to 85 percent of departures, %d minutes ahead', (horizonMin) => {
    expect(Math.abs(totals[horizonMin].coveragePercent - 80)).toBeLessThanOrEqual(5);
  });
});
