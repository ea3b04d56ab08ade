import { directionOf, epochMs, filterUpcoming, planningDates, type Sailing, shiftDate } from '@dockward/core';

import { useI18n } from '../../hooks/useI18n';
import { useServiceDate } from '../../hooks/useNow';
import { getDirectionSailings, type Schedule, useSchedule } from '../../hooks/useSchedule';
import { Card } from '../../ui/Card';
import { PanelError } from '../../ui/PanelError';
import { LikelyBoatRow } from '../odds/LikelyBoatRow';
import { useFirstLikelyPlan } from '../odds/useFirstLikelyPlan';
import { MIN_UPCOMING_COUNT } from '../routes/useDirectionSummaries';

interface Props {
  sailing: Sailing;
  /** The service date of `sailing`. */
  date: string;
  schedule: Schedule;
  now: Date;
}

/** The first sailing after `sailing` with likely odds. Near the end of the day it also searches the next day. */
export function NextLikelyBoat({ sailing, date, schedule, now }: Props) {
  const { t } = useI18n();
  const today = useServiceDate(now);
  const direction = directionOf(sailing);
  const laterSailings = filterUpcoming(getDirectionSailings(schedule, direction), now).filter(
    ({ scheduledDepart }) => epochMs(scheduledDepart) > epochMs(sailing.scheduledDepart),
  );

  const nextDate = shiftDate(date, 1);
  const needsNextDay = laterSailings.length < MIN_UPCOMING_COUNT && planningDates(today).includes(nextDate);
  const nextDaySchedule = useSchedule(needsNextDay ? { route: direction.routeId, date: nextDate } : null, now);
  const nextDaySailings = filterUpcoming(getDirectionSailings(nextDaySchedule, direction), now);

  const { likely, unknown } = useFirstLikelyPlan([...laterSailings, ...nextDaySailings], schedule, now);
  if (unknown) return <PanelError title={t('odds.nextLikelyError')} feed={unknown.travel} />;
  if (!likely) return null;
  return (
    <Card flush>
      <LikelyBoatRow heading={t('odds.nextLikely')} result={likely} now={now} />
    </Card>
  );
}
