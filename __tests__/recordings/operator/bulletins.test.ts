import { existsSync, readdirSync, readFileSync } from 'node:fs';

import { parse } from 'csv-parse/sync';

import { wireDate } from '../../../dev/server/wireDate';
import { readAlerts } from '../../../server/operator/ferries/alerts';
import { pacificIso } from '../../../server/pacific';
import { createWireAlert } from '../../support/ferries';
import { recordedJson, recording } from '../../support/recordings';

function formatEffect(effect) {
  if (effect.kind === 'wait') return `wait ${effect.terminalId}>${effect.arriveTerminalId ?? '*'} ${effect.minutes}`;
  if (effect.kind === 'behind')
    return `behind ${effect.boat.position ?? '*'} ${effect.boat.name ?? '*'} ${effect.minutes}`;
  const time = pacificIso(effect.scheduledDepart).slice(0, 16);
  return `${effect.kind} ${effect.departTerminalId}>${effect.arriveTerminalId ?? '*'} ${time}`;
}

describe('recorded alerts', () => {
  /** Model-labelled, by bulletin id. Every other bulletin on a covered route has no effect. */
  const EXPECTED_EFFECTS = {
    106067: ['cancelled 7>3 2025-07-20T08:55'],
    106165: ['wait 8>* 120'],
    106168: ['wait 7>3 60'],
    110674: ['reinstated 22>* 2025-11-15T09:20'],
    116721: ['behind 1 Spokane 25', 'behind 2 Puyallup 0'],
    116723: ['cancelled 22>9 2026-07-24T04:05', 'cancelled 9>20 2026-07-24T04:25', 'cancelled 20>22 2026-07-24T05:00'],
  };

  const bulletins = readdirSync(recording('operator'))
    .filter((directory) => existsSync(recording('operator', directory, 'alerts.json')))
    .flatMap((directory) => readAlerts(recordedJson('operator', directory, 'alerts.json')));

  test('have exactly the labelled effects', () => {
    const entries = bulletins
      .filter(({ effects }) => effects.length > 0)
      .map(({ id, effects }) => [id, effects.map(formatEffect)]);
    expect(Object.fromEntries(entries)).toEqual(EXPECTED_EFFECTS);
  });

  test('contain no markup or entities', () => {
    expect(bulletins.filter(({ title, text }) => /<\/?[a-z]|&[a-z#\d]+;/i.test(title + text))).toEqual([]);
  });
});

describe('Edmonds – Kingston notices', () => {
  const notices = parse(readFileSync(recording('series', 'notices-edmonds-kingston.csv')), { columns: true }).map(
    ({ time, text }) => {
      const alert = createWireAlert({
        AlertFullTitle: text,
        PublishDate: wireDate(new Date(time)),
        AffectedRouteIDs: [6],
      });
      return { time, text, effects: readAlerts([alert])[0].effects };
    },
  );
  const hasKind = ({ effects }, kind) => effects.some((effect) => effect.kind === kind);

  test.each([
    ['wait', /\bwait\b/i, 0.99],
    ['behind', /behind schedule|back on schedule/i, 0.95],
    ['cancelled', /cancelled/i, 0.8],
  ])('the effect "%s" is found in notices that match %s at a rate of at least %d', (kind, keyword, minimumRate) => {
    const candidates = notices.filter(({ text }) => keyword.test(text));
    expect(candidates.filter((notice) => hasKind(notice, kind)).length / candidates.length).toBeGreaterThanOrEqual(
      minimumRate,
    );
  });

  test('every wait has the terminal and the duration that its text states', () => {
    const TERMINAL_PATTERNS = { 8: /edmonds/i, 12: /kingston/i };
    const DURATION_PATTERNS = {
      0: /\bno (extended|wait|longer)/i,
      60: /(one|1)[ -]*h|60/i,
      90: /90|1\.5/,
      120: /(two|2)[ -]*h/i,
      150: /2\.5/,
      180: /(three|3)[ -]*h/i,
      240: /(four|4)[ -]*h/i,
    };
    const isStated = (text, { terminalId, minutes }) =>
      TERMINAL_PATTERNS[terminalId].test(text) && DURATION_PATTERNS[minutes]?.test(text);
    expect(
      notices.filter(({ text, effects }) =>
        effects.some((effect) => effect.kind === 'wait' && !isStated(text, effect)),
      ),
    ).toEqual([]);
  });

  test('every delay is the first number of minutes in its text', () => {
    const findMinutes = (text) => (/back on schedule/i.test(text) ? 0 : Number(/\d+/.exec(text)[0]));
    const delays = notices.filter((notice) => hasKind(notice, 'behind'));
    expect(delays.map(({ effects }) => effects[0].minutes)).toEqual(delays.map(({ text }) => findMinutes(text)));
  });

  test('every cancelled sailing is within 2 hours of its notice', () => {
    const offsetsMs = notices
      .filter((notice) => hasKind(notice, 'cancelled'))
      .flatMap(({ time, effects }) => effects.map((effect) => Math.abs(effect.scheduledDepart - new Date(time))));
    expect(Math.max(...offsetsMs)).toBeLessThan(2 * 3_600_000);
  });
});
