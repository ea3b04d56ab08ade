import fc from 'fast-check';

import { formatSailingEffect, parseText } from './bulletinText';

test.each([
  'The 5:30 p.m. from Seattle is cancelled due to an earlier mechanical issue',
  'The 5:30 p.m. from Seattle is cancelled after a mechanical failure',
  'The 5:30 p.m. from Seattle is cancelled due to a mechanical issue earlier today',
  'The 5:30 p.m. from Seattle is cancelled due to the risk of high winds',
  'Due to expected high winds, the 5:30 p.m. from Seattle is cancelled',
  'These sailings are cancelled after an engine failure:\n• 5:30 p.m. from Seattle',
])('%j cancels the sailing', (text) => {
  expect(parseText(text).map(formatSailingEffect)).toEqual(['cancelled 7>* 01-12T17:30']);
});

test.each(['earlier cancellations', 'Edmonds dock repairs'])('a wait due to %s is posted', (cause) => {
  expect(parseText(`Edmonds Terminal Status - 2 Hour Wait due to ${cause}`)).toEqual([
    { kind: 'wait', terminalId: 8, arriveTerminalId: null, minutes: 120 },
  ]);
});

test('a date after the cause sets the day', () => {
  const effects = parseText('Kingston 8am cancelled due to expected low tides on Friday');
  expect(effects.map(formatSailingEffect)).toEqual(['cancelled 12>8 01-15T08:00']);
});

test.each([
  'The 5:30 p.m. from Seattle is cancelled after 5 p.m.',
  'The 5:30 p.m. from Seattle is cancelled after noon due to a problem',
  'The 5:30 p.m. from Seattle is cancelled after Friday',
  'The 5:30 p.m. from Seattle is cancelled after the next sailing',
  'The 5:30 p.m. from Seattle is cancelled due to an earlier issue unless a crew is found',
  'The 5:30 p.m. from Seattle is cancelled due to an earlier issue for vehicles',
  'The 5:30 p.m. from Seattle may be cancelled due to an earlier issue',
  'Due to a possible need to cancel the 5:30 p.m. from Seattle',
  'Due to a possible two hour wait at Edmonds, use another route',
  'Due to fog expect a two hour wait at Edmonds',
  'A two hour wait at Edmonds due to fog is expected',
  'Two hour wait at Edmonds due to fog earlier today',
  'The two hour wait at Edmonds due to earlier cancellations has cleared',
])('%j has no effect', (text) => {
  expect(parseText(text)).toEqual([]);
});

test('a cause before or after a statement leaves its effect unchanged', () => {
  const statements = fc.constantFrom(
    'the 5:30 p.m. from Kingston is cancelled',
    'we must cancel the 1730 KIN>EDM',
    'two hour wait at Edmonds',
    'the Tacoma is running 20 minutes late',
  );
  const connectors = fc.constantFrom('due to', 'because of', 'owing to', 'as a result of', 'after', 'following');
  const causes = fc.constantFrom(
    'an earlier medical emergency',
    'a possible steering problem',
    "yesterday's breakdown",
  );
  fc.assert(
    fc.property(statements, connectors, causes, fc.boolean(), (statement, connector, cause, isCauseFirst) => {
      const [expected] = parseText(statement);
      const text = isCauseFirst ? `${connector} ${cause}, ${statement}` : `${statement} ${connector} ${cause}`;
      expect(parseText(text)).toStrictEqual([expected]);
    }),
  );
});
