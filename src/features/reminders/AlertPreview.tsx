import { planTrip, type Point, type Reminder, type TransitOption, type TravelMode } from '@dockward/core';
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

interface Props {
  sailingId: string;
  reminder?: Reminder;
  mode: TravelMode;
  origin: Point;
  transitOption?: TransitOption;
  leadMin: number;
}

/** When the alerts will fire for the form's values. `origin` may differ from the app's current start point. */
export function AlertPreview({ sailingId, reminder, mode, origin, transitOption, leadMin }: Props) {
  const { t, formatTime } = useI18n();
  const { feeds } = useServices();
  const now = useNow();
  const today = useServiceDate(now);
  const bufferMin = useSettingsStore((state) => state.bufferMin);
  const { sailing } = useSailing(sailingId);
  const request = sailing ? createTravelRequest(feeds, { sailing, mode, origin, today }) : null;
  const travel = resolveTravel(useFeed(travelStore, request, PREDICTION_REFRESH_MS).data, transitOption);
  const plan = sailing && planTrip({ sailing, mode, travel, bufferMin }, now);

  if (reminder && hasAlerted(reminder)) return <Text color="muted">{t('reminders.preview.alerted')}</Text>;
  if (plan?.state === 'noRoute') return <InlineNote tone="warning" label={t(`common.errors.${plan.code}`)} />;
  if (plan?.state === 'noConnection') return <InlineNote tone="warning" label={t('common.errors.no_connection')} />;
  if (plan?.state !== 'planned') return <Text color="muted">{t('reminders.preview.unknown')}</Text>;

  const alertAt = subMinutes(plan.leaveBy, leadMin);
  const earlyAlertAt = plan.leaveEarly && subMinutes(plan.leaveEarly.at, leadMin);
  const times = { time: formatTime(alertAt), leaveBy: formatTime(plan.leaveBy) };
  return (
    <Column gap="xs">
      <Text>{t(alertAt > now ? 'reminders.preview.at' : 'reminders.preview.now', times)}</Text>
      {earlyAlertAt && earlyAlertAt > now && (
        <InlineNote
          tone="warning"
          icon="alarm"
          label={t('reminders.preview.early', { time: formatTime(earlyAlertAt) })}
        />
      )}
      {travel.kind === 'drive' && travel.drive.farSide && (
        <InlineNote tone="warning" label={t('reminders.preview.farSide')} />
      )}
    </Column>
  );
}
