import { bandOf, findOldestStaleTime, isLiveState, type Reminder, type ReminderState } from '@dockward/core';
import { StyleSheet } from 'react-native';

import { getSailingKey } from './reminderFields';
import { formatSailingTime } from './reminderText';
import { useI18n } from '../../hooks/useI18n';
import type { I18n } from '../../i18n/i18n';
import { joinAsSentence, joinWithDots } from '../../i18n/join';
import { type UpdateFailure, useRemindersStore } from '../../store/reminders';
import { spacing } from '../../theme/tokens';
import { Badge, type BadgeProps } from '../../ui/Badge';
import { Column } from '../../ui/Column';
import { InlineNote } from '../../ui/InlineNote';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { TouchTarget } from '../../ui/TouchTarget';
import { LeaveByReadout } from '../odds/LeaveByReadout';
import { BAND_TONES, formatLeaveEarly, isDue } from '../odds/planText';
import { describeDirection, formatDirection } from '../sailings/sailingText';
import { useRelativeDate } from '../sailings/useRelativeDate';

const STATE_BADGES: Record<ReminderState, Omit<BadgeProps, 'label'>> = {
  armed: { tone: 'accent', icon: 'notifications-active' },
  changed: { tone: 'warning', icon: 'update' },
  notified: { tone: 'success', icon: 'check' },
  expired: { tone: 'muted' },
  cancelled: { tone: 'danger', icon: 'block' },
};

function listNotes(i18n: I18n, reminder: Reminder, staleSince: Date | null, now: Date): BadgeProps[] {
  const { t, formatAge } = i18n;
  const { obstacle, delayMin, leaveEarlyAt, timeOnly } = reminder;
  const notes: BadgeProps[] = [];
  if (obstacle)
    notes.push({
      tone: 'danger',
      icon: 'block',
      label: t(obstacle === 'noCars' ? 'odds.noCars.title' : 'odds.noConnection'),
    });
  if (leaveEarlyAt)
    notes.push({ tone: 'warning', icon: 'alarm', label: formatLeaveEarly(i18n, new Date(leaveEarlyAt), now) });
  if (delayMin > 0) notes.push({ tone: 'warning', icon: 'schedule', label: t('sailings.late', { minutes: delayMin }) });
  if (timeOnly) notes.push({ icon: 'timelapse', label: t('odds.timeOnlyShort') });
  if (staleSince) notes.push({ icon: 'history', label: t('odds.stale', { age: formatAge(staleSince, now) }) });
  return notes;
}

interface Props {
  reminder: Reminder;
  /** If set, replaces the odds, which are for a trip that the rider is no longer making. */
  updateFailure?: UpdateFailure;
  now: Date;
  onPress?(): void;
}

/** The pressable body of a reminder card. A screen reader gets it as one sentence. */
export function ReminderSummary({ reminder, updateFailure, now, onPress }: Props) {
  const i18n = useI18n();
  const { t, formatTime } = i18n;
  const fetchedAt = useRemindersStore((store) => store.fetchedAt);
  const { date, direction } = getSailingKey(reminder);
  const day = useRelativeDate(date, now);
  const boat = t('reminders.boat', { time: formatSailingTime(i18n, reminder.scheduledDepart) });

  const { state } = reminder;
  const stateLabel = t(`reminders.states.${state}`);
  const isLive = isLiveState(state);
  const staleSince = findOldestStaleTime([reminder.staleSince, fetchedAt === null ? null : new Date(fetchedAt)], now);
  const notes = isLive ? listNotes(i18n, reminder, staleSince, now) : [];

  const leaveBy = new Date(reminder.leaveBy);
  const leaveByLabel = isDue(leaveBy, now) ? t('odds.leaveNow') : t('odds.leaveByTime', { time: formatTime(leaveBy) });
  const band = bandOf(reminder.percent);
  const oddsLabel = updateFailure ? null : `${reminder.percent}% ${t(`odds.band.${band}`)}`;
  const planLabels = isLive ? [leaveByLabel, oddsLabel, ...notes.map(({ label }) => label)] : [];
  const summary = joinAsSentence(describeDirection(i18n, direction), day, boat, stateLabel, ...planLabels);
  const failureLabel =
    updateFailure &&
    `${t(`reminders.notUpdated.${updateFailure.field}`)}. ${t(`common.errors.${updateFailure.errorCode}`)}`;

  return (
    <TouchTarget
      aria-label={failureLabel ? `${summary} ${failureLabel}` : summary}
      accessibilityHint={t(isLive ? 'reminders.editHint' : 'reminders.openSailing')}
      onPress={onPress}
      style={styles.summary}
    >
      <Row spread wrap style={styles.heading}>
        <Column style={styles.title}>
          <Text variant="strong">{formatDirection(direction)}</Text>
          <Text variant="caption" color="muted">
            {joinWithDots(day, boat)}
          </Text>
        </Column>
        <Badge label={stateLabel} {...STATE_BADGES[state]} />
      </Row>
      {isLive && (
        <Row spread wrap style={styles.plan}>
          <LeaveByReadout leaveBy={leaveBy} now={now} />
          {oddsLabel && <Badge label={oddsLabel} tone={staleSince ? 'muted' : BAND_TONES[band]} />}
        </Row>
      )}
      {failureLabel && <InlineNote tone="danger" icon="sync-problem" label={failureLabel} />}
      {notes.length > 0 && (
        <Row wrap gap="md">
          {notes.map((note) => (
            <InlineNote key={note.icon} {...note} />
          ))}
        </Row>
      )}
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  heading: { alignItems: 'flex-start' },
  title: { maxWidth: '100%' },
  plan: { alignItems: 'flex-end' },
});
