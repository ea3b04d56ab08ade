import { type Notice, planTrip, type Point, type TransitOption, type TravelMode } from '@dockward/core';
import { subMinutes } from 'date-fns/subMinutes';

import { hasAlerted } from './reminderFields';
import { createTravelRequest } from '../../hooks/travelRequest';
import { useFeed } from '../../hooks/useFeed';
import { useI18n } from '../../hooks/useI18n';
import { useNow, useServiceDate } from '../../hooks/useNow';
import { resolveTravel } from '../../hooks/usePlans';
import { PREDICTION_REFRESH_MS, useSailing } from '../../hooks/useSchedule';
import { useServices } from '../../services/services';
import { useSettingsStore } from '../../store/settings';
import { travelStore } from '../../store/travel';
import { Column } from '../../ui/Column';
import { InlineNote } from '../../ui/InlineNote';
import { Text } from '../../ui/Text';
import { formatLeaveEarly } from '../odds/planText';

interface Props {
  sailingId: string;
  /** The notices of the reminder being edited. */
  notices: Notice[];
  /** True if the mode or the start point differs from the reminder's. */
  isNewTrip: boolean;
  mode: TravelMode;
  origin: Point;
  transitOption?: TransitOption;
  leadMin: number;
}

/** When the alerts will fire for the form's values. `origin` may differ from the app's current start point. */
export function AlertPreview({ sailingId, notices, isNewTrip, mode, origin, transitOption, leadMin }: Props) {
  const i18n = useI18n();
  const { t, formatTime } = i18n;
  const { feeds } = useServices();
  const now = useNow();
  const today = useServiceDate(now);
  const bufferMin = useSettingsStore((state) => state.bufferMin);
  const { sailing } = useSailing(sailingId);
  const request = sailing ? createTravelRequest(feeds, { sailing, mode, origin, today }) : null;
  const travel = resolveTravel(useFeed(travelStore, request, PREDICTION_REFRESH_MS).data, transitOption);
  const plan = sailing && planTrip({ sailing, mode, travel, bufferMin }, now);

  const isAlertSent = hasAlerted({ notices });
  const isEarlyAlertSent = notices.some(({ kind, status }) => kind === 'leaveEarly' && status !== 'upcoming');
  const sentText = <Text color="muted">{t('reminders.preview.alerted')}</Text>;
  if (isAlertSent && !isNewTrip) return sentText;
  if (plan?.state === 'noRoute') return <InlineNote tone="warning" label={t(`common.errors.${plan.code}`)} />;
  if (plan?.state === 'noConnection') return <InlineNote tone="warning" label={t('common.errors.no_connection')} />;
  if (plan?.state !== 'planned') return <Text color="muted">{t('reminders.preview.unknown')}</Text>;

  const alertAt = subMinutes(plan.leaveBy, leadMin);
  // The server issues another "Time to leave" for a new trip only if its time is still ahead.
  if (isAlertSent && alertAt <= now) return sentText;

  function formatEarlyAlert(leaveAt: Date): string {
    const earlyAlertAt = subMinutes(leaveAt, leadMin);
    if (isEarlyAlertSent || earlyAlertAt <= now) return formatLeaveEarly(i18n, leaveAt, now);
    return t('reminders.preview.early', { time: formatTime(earlyAlertAt) });
  }

  const times = { time: formatTime(alertAt), leaveBy: formatTime(plan.leaveBy) };
  return (
    <Column gap="xs">
      <Text>{t(alertAt > now ? 'reminders.preview.at' : 'reminders.preview.now', times)}</Text>
      {plan.leaveEarly && <InlineNote tone="warning" icon="alarm" label={formatEarlyAlert(plan.leaveEarly.at)} />}
      {travel.kind === 'drive' && travel.drive.farSide && (
        <InlineNote tone="warning" label={t('reminders.preview.farSide')} />
      )}
    </Column>
  );
}
