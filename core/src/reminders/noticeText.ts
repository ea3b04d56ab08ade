import type { NoticeEvent } from './advance';
import { NOTICE_MESSAGES, type NoticeMessages } from './messages';
import { isCancellationNotice } from './status';
import type { Direction } from '../model/network';
import type { Language } from '../model/rider';
import { bandOf } from '../rules/odds';
import { clockText, type Instant, minutesBetween, offsetAt, type Zone } from '../time';

export interface NoticeContext {
  direction: Direction;
  language: Language;
  hour12: boolean;
  zone: Zone;
  /** Scheduled time of the next usable sailing that day. Only cancellation notices read it. */
  nextSailingAt: Instant | null;
  /** The time of the oldest input to the odds, if that is no longer live. */
  staleSince: Instant | null;
}

interface Formatter {
  messages: NoticeMessages;
  formatTime(time: Instant): string;
}

function formatLeaveTime(time: string, now: Date, { messages, formatTime }: Formatter): string {
  return minutesBetween(now, time) > 0 ? messages.leaveBy(formatTime(time)) : messages.leaveNow;
}

function formatLeaveBy({ estimate, changedFrom, at }: NoticeEvent, formatter: Formatter): string {
  const { messages, formatTime } = formatter;
  const instruction = formatLeaveTime(estimate.leaveBy, at, formatter);
  if (changedFrom && changedFrom.leaveBy !== estimate.leaveBy) {
    return `${instruction} (${messages.previousTime(formatTime(changedFrom.leaveBy))})`;
  }
  const isMissed = minutesBetween(estimate.leaveBy, at) >= 1;
  return isMissed ? `${instruction} (${messages.missedTime(formatTime(estimate.leaveBy))})` : instruction;
}

function formatChangeCauses({ estimate, changedFrom }: NoticeEvent, { messages }: Formatter): string[] {
  if (!changedFrom) return [];
  const { delayMin, cutoffMin, travelMin, connection } = estimate;
  const causes: string[] = [];
  if (delayMin !== changedFrom.delayMin) causes.push(delayMin > 0 ? messages.delay(delayMin) : messages.delayEnded);
  if (cutoffMin !== changedFrom.cutoffMin) causes.push(messages.cutoff(cutoffMin));
  if (travelMin !== changedFrom.travelMin && !connection) causes.push(messages.driveTime(travelMin));
  return causes;
}

/** Returns the sentences of the body. The first continues the line that names the sailing. */
function formatTripSentences(event: NoticeEvent, formatter: Formatter): string[] {
  const { messages, formatTime } = formatter;
  const { leaveBy, leaveEarly, connection, obstacle, percent, timeOnly } = event.estimate;
  if (obstacle) return [messages.obstacles[obstacle]];

  const odds = `${percent}% ${messages.bands[bandOf(percent)]}${timeOnly ? ` (${messages.timeOnly})` : ''}`;
  if (leaveEarly && event.kind === 'leaveEarly') {
    const instruction = formatLeaveTime(leaveEarly.at, event.at, formatter);
    return [
      `${instruction}, ${messages.leaveEarlyReasons[leaveEarly.reason]}`,
      `${messages.normalLeaveBy(formatTime(leaveBy))}: ${odds}`,
    ];
  }

  const sentences = [formatLeaveBy(event, formatter), ...formatChangeCauses(event, formatter)];
  if (event.kind === 'restored') sentences.push(messages.restored);
  if (connection) sentences.push(messages.connections[connection.mode](connection.line));
  sentences.push(odds);
  if (leaveEarly) {
    const isAhead = minutesBetween(event.at, leaveEarly.at) > 0;
    const advice = isAhead ? messages.leaveEarlyBy(formatTime(leaveEarly.at)) : messages.leaveEarlyNow;
    sentences.push(`${advice}, ${messages.leaveEarlyReasons[leaveEarly.reason]}`);
  }
  return sentences;
}

/** Formats a notice for a lock screen: the sailing, when to leave, what changed and the odds. */
export function formatNotice(event: NoticeEvent, context: NoticeContext): { title: string; body: string } {
  const { direction, language, hour12, zone, nextSailingAt, staleSince } = context;
  const messages = NOTICE_MESSAGES[language];
  const formatTime = (time: Instant) => clockText(time, offsetAt(zone, time), hour12);

  const sailing = messages.sailing(
    formatTime(event.estimate.scheduledDepart),
    direction.from.shortName,
    direction.to.shortName,
  );
  const sentences = isCancellationNotice(event.kind)
    ? [messages.cancelled, nextSailingAt ? messages.nextSailing(formatTime(nextSailingAt)) : messages.noNextSailing]
    : formatTripSentences(event, { messages, formatTime });
  if (staleSince && !isCancellationNotice(event.kind)) sentences.push(messages.dataTime(formatTime(staleSince)));
  return { title: messages.titles[event.kind], body: `${sailing}: ${sentences.join('. ')}.` };
}
