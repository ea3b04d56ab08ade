import { minutesBetween } from '@dockward/core';
import { addMinutes } from 'date-fns/addMinutes';
import fc from 'fast-check';

import { parseText, TUESDAY_NOON } from './bulletinText';
import { pacificIso } from '../../../server/pacific';

/** The departures, as day and time, that `text` cancels when it is published on January 12 at `publishedTime`. */
function parseDepartures(text, publishedTime) {
  const effects = parseText(text, { publishedAt: `2027-01-12T${publishedTime}:00-08:00` });
  return effects.map(({ scheduledDepart }) => pacificIso(scheduledDepart).slice(8, 16));
}

describe('an undated cancellation', () => {
  test.each([
    ['0405 VASH>FAU and 0820 FAU>SW', '20:00', ['13T04:05', '13T08:20']],
    ['0405 VASH>FAU and 1445 FAU>SW', '20:00', ['13T04:05', '13T14:45']],
    ['2200 VASH>FAU and 0820 FAU>SW', '20:00', ['12T22:00', '13T08:20']],
    ['0405 VASH>FAU and 1445 FAU>SW', '14:00', ['12T04:05', '12T14:45']],
    ['0820 FAU>SW', '16:20', ['12T08:20']],
    ['0820 FAU>SW', '16:21', ['13T08:20']],
  ])('of the %s, published at %s, means %j', (list, publishedTime, expected) => {
    expect(parseDepartures(`The ${list} are cancelled`, publishedTime)).toEqual(expected);
  });

  test('of one sailing never means a departure over 8 hours past', () => {
    fc.assert(
      fc.property(fc.nat(24 * 60), fc.nat(23), (publishedOffsetMin, hour) => {
        const publishedAt = addMinutes(TUESDAY_NOON, publishedOffsetMin);
        const [effect] = parseText(`The ${String(hour).padStart(2, '0')}20 FAU>SW is cancelled`, { publishedAt });
        expect(minutesBetween(effect.scheduledDepart, publishedAt)).toBeLessThanOrEqual(8 * 60);
      }),
    );
  });
});

describe('a date in the title', () => {
  const CANCELLATION = 'The 1445 VASH>FAU is cancelled.';

  test.each(['15:00', '20:00', '23:30'])('sets the day of an outage announced at %s', (publishedTime) => {
    const text = `#2 Kitsap out of service start of 1/13\n${CANCELLATION}`;
    expect(parseDepartures(text, publishedTime)).toEqual(['13T14:45']);
  });

  test("is ambiguous while today's sailing is still to come", () => {
    expect(parseDepartures(`Kitsap out of service tomorrow\n${CANCELLATION}`, '14:00')).toEqual([]);
  });

  test.each([
    'Kitsap out of service until 1/14',
    'Kitsap out of service, returns 1/14',
    'Kitsap out of service since Monday',
    'Kitsap out of service start of 1/11',
    'Kitsap out of service 1/14 and 1/15',
    'Kitsap may be out of service 1/14',
  ])('does not set the day in %j', (title) => {
    expect(parseDepartures(`${title}\n${CANCELLATION}`, '20:00')).toEqual([]);
  });
});
