import { clockFace, DIRECTIONS } from '@dockward/core';
import { addMinutes } from 'date-fns/addMinutes';
import fc from 'fast-check';

import { formatSailingEffect, parseText, TUESDAY_NOON } from './bulletinText';
import { pacificIso, pacificOffset } from '../../../server/pacific';

describe('delays', () => {
  const createDelay = (position, name, minutes) => ({ kind: 'behind', boat: { position, name }, minutes });

  test.each([
    ['Sea/BI - Vessel #2 running 35-40 minutes behind schedule', [createDelay(2, null, 35)]],
    ['The #1 Wenatchee is an estimated 10 to 15 mins. behind.', [createDelay(1, 'Wenatchee', 10)]],
    ['Sea/Brem-Update: M/V KALEETAN DELAYED 45 MIN', [createDelay(null, 'Kaleetan', 45)]],
    ['Due to fog, all boats are running about one hour late.', [createDelay(null, null, 60)]],
    ['The Tacoma is 45 minutes to 1 hour behind', [createDelay(null, 'Tacoma', 45)]],
    ['The Tacoma is 1 hour and 10 minutes behind', [createDelay(null, 'Tacoma', 70)]],
    [
      'The Sealth and the Kitsap are 20 minutes late',
      [createDelay(null, 'Sealth', 20), createDelay(null, 'Kitsap', 20)],
    ],
    ['#1 is 20 minutes late. #2 is back on schedule.', [createDelay(1, null, 20), createDelay(2, null, 0)]],
  ])('%s', (text, expected) => {
    expect(parseText(text)).toEqual(expected);
  });

  test('when the title and the body disagree, the shorter delay wins', () => {
    expect(parseText('#1 is 40 minutes late\nThe #1 Tacoma is 20 minutes late.')).toEqual([
      createDelay(1, 'Tacoma', 20),
    ]);
  });

  test('any range gives its lower bound', () => {
    const minutes = fc.integer({ min: 5, max: 90 });
    fc.assert(
      fc.property(minutes, minutes, fc.constantFrom('-', ' - ', '–', ' to '), (low, width, separator) => {
        const text = `The Chimacum is running ${low}${separator}${low + width} minutes behind schedule.`;
        expect(parseText(text)).toEqual([createDelay(null, 'Chimacum', low)]);
      }),
    );
  });
});

describe('waits', () => {
  const createWait = (terminalId, minutes, arriveTerminalId = null) => ({
    kind: 'wait',
    terminalId,
    arriveTerminalId,
    minutes,
  });

  test.each([
    ['Sea/BI - Bainbridge Terminal Status - Three Hour Wait for Drivers', [createWait(3, 180)]],
    ['There is a 90-minute wait for drivers leaving Seattle for Bremerton.', [createWait(7, 90, 4)]],
    ['PD/Tah - Wait at Pt. Defiance - 1.5 hrs.', [createWait(16, 90)]],
    ['Fauntleroy wait time: 1-2 hours', [createWait(9, 60)]],
    ['No extended wait at Vashon or Southworth', [createWait(22, 0), createWait(20, 0)]],
  ])('%s', (text, expected) => {
    expect(parseText(text)).toEqual(expected);
  });

  test('when the title and the body disagree, the longer wait wins', () => {
    expect(parseText('Two hour wait at Vashon\nThere is a one hour wait at Vashon.')).toEqual([createWait(22, 120)]);
  });

  test('any terminal and duration is recovered in either word order', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...DIRECTIONS),
        fc.integer({ min: 20, max: 300 }),
        fc.boolean(),
        ({ from }, minutes, isTerminalFirst) => {
          const text = isTerminalFirst
            ? `Wait at ${from.name} - ${minutes} min`
            : `${minutes} minute wait at ${from.name}`;
          expect(parseText(text)).toEqual([createWait(from.id, minutes)]);
        },
      ),
    );
  });
});

describe('cancellations', () => {
  test.each([
    [
      'The 1310 SW>VASH and 1335 VASH>FAU are cancelled.',
      ['cancelled 20>22 01-12T13:10', 'cancelled 22>9 01-12T13:35'],
    ],
    [
      'Sea/Brem - Bremerton 3pm and Seattle 4:15pm Canceled',
      ['cancelled 4>7 01-12T15:00', 'cancelled 7>* 01-12T16:15'],
    ],
    [
      'The 2:10 p.m. & 3 p.m. sailings from Tahlequah are cancelled',
      ['cancelled 21>16 01-12T14:10', 'cancelled 21>16 01-12T15:00'],
    ],
    ['Low tide. Cancelled PD 145p Tah 210p', ['cancelled 16>21 01-12T13:45', 'cancelled 21>16 01-12T14:10']],
    [
      'The 5 p.m. from Fauntleroy to Vashon and Southworth has been cancelled',
      ['cancelled 9>22 01-12T17:00', 'cancelled 9>20 01-12T17:00'],
    ],
    ['We need to cancel the 6:20 p.m. Edmonds departure due to crewing.', ['cancelled 8>12 01-12T18:20']],
    [
      'These sailings are cancelled:\n• 1:10 p.m. Seattle to Bainbridge\nExtra sailing:\n• 2 p.m. Seattle to Bainbridge',
      ['cancelled 7>3 01-12T13:10'],
    ],
    [
      'The Kaleetan needs repairs. This cancels the 1:30 p.m. Seattle to Bremerton and the 3 p.m. from Bremerton.',
      ['cancelled 7>4 01-12T13:30', 'cancelled 4>7 01-12T15:00'],
    ],
    ['This cancels the following sailings:\n• 1:30 p.m. Seattle to Bremerton', ['cancelled 7>4 01-12T13:30']],
    ['The 1310 P52>BBI and 1400 BRE>P52 are cancelled.', ['cancelled 7>3 01-12T13:10', 'cancelled 4>7 01-12T14:00']],
    [
      'The 1310 KIN>EDM, 1400 PTD>TAH and 1500 VAI>SOU are cancelled.',
      ['cancelled 12>8 01-12T13:10', 'cancelled 16>21 01-12T14:00', 'cancelled 22>20 01-12T15:00'],
    ],
    ['The 1 p.m. from Kingston is cancelled, the 2 p.m. from Kingston is next', ['cancelled 12>8 01-12T13:00']],
    ['Update: Southworth 4:40p.m. sailing will sail as scheduled', ['reinstated 20>* 01-12T16:40']],
    ['Kingston 1pm cancelled\nThe 1 p.m. from Kingston is no longer cancelled.', ['reinstated 12>8 01-12T13:00']],
  ])('%j', (text, expected) => {
    expect(parseText(text).map(formatSailingEffect)).toEqual(expected);
  });

  test.each([
    ['Kingston 8am cancelled on Friday, Jan. 22', '01-12T12:00', '01-22T08:00'],
    ['Kingston 8am cancelled 1/14', '01-12T12:00', '01-14T08:00'],
    ['Kingston 8am cancelled tomorrow', '01-12T06:00', '01-13T08:00'],
    ['One cancellation this Sunday\nKingston 8am cancelled', '01-12T06:00', '01-17T08:00'],
    ['Kingston 5am cancelled', '01-12T22:30', '01-13T05:00'],
    ['Kingston 5am cancelled', '01-12T11:00', '01-12T05:00'],
    ['Kingston 11pm cancelled', '01-12T05:00', '01-12T23:00'],
    ['Kingston 12:30am cancelled tonight', '01-12T21:00', '01-13T00:30'],
    ['Kingston 11:50pm cancelled', '01-13T00:05', '01-12T23:50'],
    ['Kingston 2:50am cancelled', '01-13T03:10', '01-13T02:50'],
  ])('%j published at %s means %s', (text, published, expected) => {
    const effects = parseText(text, { publishedAt: `2027-${published}:00-08:00` });
    expect(effects.map(formatSailingEffect)).toEqual([`cancelled 12>8 ${expected}`]);
  });

  test('a January date published in December is in the next year', () => {
    const [effect] = parseText('Kingston 8am cancelled Jan. 2', { publishedAt: '2026-12-30T12:00:00-08:00' });
    expect(pacificIso(effect.scheduledDepart)).toBe('2027-01-02T08:00:00-08:00');
  });

  test('a Seattle departure is cancelled only on the route of the bulletin', () => {
    expect(parseText('Seattle 4:15pm cancelled', { routeIds: ['sea-br'] })).toMatchObject([{ arriveTerminalId: 4 }]);
  });

  test('any sailing in the next 12 hours is recovered from either clock format', () => {
    const arbitraries = [fc.constantFrom(...DIRECTIONS), fc.nat(24 * 60), fc.nat(12 * 60), fc.boolean()];
    fc.assert(
      fc.property(...arbitraries, ({ from, to }, publishedOffsetMin, leadMin, hour12) => {
        const publishedAt = addMinutes(TUESDAY_NOON, publishedOffsetMin);
        const scheduledDepart = addMinutes(publishedAt, leadMin);
        const { digits, period } = clockFace(scheduledDepart, pacificOffset(scheduledDepart), hour12);
        const time = hour12 ? `${digits} ${period}` : digits.replace(':', '');
        expect(parseText(`The ${time} ${from.name} to ${to.name} is cancelled.`, { publishedAt })).toEqual([
          { kind: 'cancelled', departTerminalId: from.id, arriveTerminalId: to.id, scheduledDepart },
        ]);
      }),
    );
  });
});

describe('ambiguous wording', () => {
  test.each([
    'Road work causes 20 minute delays in Bremerton',
    'The Tacoma may be 20 minutes late',
    'The Tacoma is not running 20 minutes late',
    'The Tacoma was 20 minutes late',
    'The Tacoma is delayed up to 20 minutes',
    'The Tacoma is 600 minutes late',
    'On Saturdays, the Tacoma is 20 minutes late',
    'Kitsap Transit boats are running 20 minutes late',
    'Elevator #2 is 20 minutes late',
    'Expect a two hour wait at Edmonds',
    'Two hour wait at Edmonds on Saturday',
    'Two hour wait at Mukilteo, so try Edmonds',
    'One hour wait at Seattle for walk-on passengers',
    'No wait at Bremerton - 2 hours',
    'Two boat wait at Fauntleroy',
    'The 4:05 from Vashon is cancelled',
    'The 4:05 p.m. sailing is cancelled',
    'The 4:05 p.m. from Vashon might be cancelled',
    'If no crew is found, the 4:05 p.m. from Vashon will be cancelled',
    'All sailings after the 4:05 p.m. from Vashon are cancelled',
    'All but two are cancelled, except Vashon 4pm, Vashon 5pm',
    'Reservations for the 4:05 p.m. from Vashon are cancelled',
    'We do not need to cancel the 4:05 p.m. from Vashon',
    'On Sundays, the 4:05 p.m. from Vashon is cancelled',
    'Vashon 4pm cancelled on Thursday and Friday',
    'Vashon 4pm cancelled on February 30',
    'Vashon 12:30am cancelled on Friday',
    'Repairs end on Friday\nVashon 4pm cancelled',
    'The 4:05 p.m. Vashon to Edmonds is cancelled',
    'Because one trip is cancelled, these are added:\n• 4:05 p.m. Vashon to Fauntleroy',
  ])('%j has no effect', (text) => {
    expect(parseText(text)).toEqual([]);
  });

  const FRAGMENTS = [
    'Edmonds',
    'Kingston',
    'Vashon',
    'to',
    'and',
    '-',
    ',',
    '4:05 p.m.',
    '0500',
    'cancelled',
    'wait',
    '2 hour',
    'no',
    '#1',
    '20 minutes late',
    'Vashon 4pm cancelled',
    'Edmonds wait 1 hour',
  ];
  const sentences = fc.array(fc.constantFrom(...FRAGMENTS), { maxLength: 8 }).map((words) => words.join(' '));

  test('a hedge removes every effect of a sentence', () => {
    fc.assert(
      fc.property(sentences, fc.constantFrom('Possible', 'If fog returns', 'Likely'), (sentence, hedge) => {
        expect(parseText(`${hedge}: ${sentence}`)).toEqual([]);
      }),
    );
  });

  test('no effect names a terminal outside the routes of the bulletin', () => {
    fc.assert(
      fc.property(sentences, fc.string(), (sentence, noise) => {
        const effects = parseText(`${sentence}\n${noise}`, { routeIds: ['ed-king'] });
        const terminalIds = effects.flatMap((effect) => effect.terminalId ?? effect.departTerminalId ?? []);
        expect([8, 12]).toEqual(expect.arrayContaining(terminalIds));
      }),
    );
  });

  test.each(['1p, ', 'Ed 1p, ', '1p Ed to Ki and ', 'Ed to Ki 1p Ki ', 'Ed wait - ', '#1 and '])(
    'a long repetition of "%s" terminates with no effect',
    (fragment) => {
      const sentence = fragment.repeat(Math.floor(330 / fragment.length));
      expect(parseText(`${sentence}\n`.repeat(50))).toEqual([]);
    },
  );
});
