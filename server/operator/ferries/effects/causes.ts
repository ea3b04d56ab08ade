const INCIDENT =
  '(?:accident|breakdown|cancellation|collision|delay|emergency|failure|incident|issue|malfunction|outage|problem|rescue|shortage)s?';

/** "After" and "following" introduce a cause only before an incident. Before a time or a sailing they bound a range. */
const CONNECTOR = new RegExp(
  String.raw`\b(?:due to|owing to|as a result of|caused by|(?:after|(?<!the )following)(?= (?:an?|the|earlier|[a-z]+'s) (?:[a-z']+ ){0,2}${INCIDENT}\b))\b`,
  'g',
);
const CAUSE = /\bbecause of .*?(?=[,;:]| -|$)/g;

/** With one of these words, the match of `CAUSE` may include the statement itself. */
const STATEMENT_WORD = /\b(?:wait|cancel(?:s|led|l?ing)?|is|are|was|were|has|have|had|will)\b/;
const HEDGING_ADJECTIVE =
  /(?<=\b(?:of|an?|the|and) )(?:earlier|yesterday's|expected|anticipated|possible|potential|risk of) /g;
const PRESENT_TENSE = /\b(?:is|are|remains?|will|must|has been|have been)\b/;

/**
 * Starts each cause in a lowercase `sentence` with "because of", and removes the hedges that describe only the cause:
 * "due to an earlier failure" leaves the statement a present fact.
 */
export function normalizeCauses(sentence: string): string {
  return sentence.replace(CONNECTOR, 'because of').replace(CAUSE, (cause) => {
    if (STATEMENT_WORD.test(cause)) return cause;
    const plainCause = cause.replace(HEDGING_ADJECTIVE, '');
    return PRESENT_TENSE.test(sentence) ? plainCause.replace(/ earlier(?: today| this [a-z]+)?$/, '') : plainCause;
  });
}
