import { parseSailingId } from '@dockward/core';

import { SailingPlan } from './SailingPlan';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useI18n } from '../../hooks/useI18n';
import type { Schedule } from '../../hooks/useSchedule';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ScrollContent } from '../../ui/ScrollContent';
import { Skeleton } from '../../ui/Skeleton';
import { ScheduleErrors } from '../sailings/ScheduleErrors';

interface Props {
  sailingId: string;
  /** The schedule for the route and service date of `sailingId`. */
  schedule: Schedule;
  /** Set when rendered beside the sailing list, which already has the mode control, bulletins and feed errors. */
  isPane?: boolean;
}

/** Shows the plan for `sailingId`, or its loading, error or not-found state. */
export function SailingDetail({ sailingId, schedule, isPane }: Props) {
  const { t } = useI18n();
  const { openSailings, openHome } = useAppNavigation();
  const { data, errorCode } = schedule;
  const sailing = data?.sailings.find(({ id }) => id === sailingId);
  if (data && sailing)
    return <SailingPlan key={sailingId} sailing={sailing} date={data.date} schedule={schedule} isPane={isPane} />;

  const direction = parseSailingId(sailingId)?.direction;
  // The server rejects a past service date with "bad_request".
  if (data || !direction || errorCode === 'bad_request') {
    return (
      <ScrollContent>
        <EmptyState icon="event-busy" title={t('odds.notFound.title')} body={t('odds.notFound.body')}>
          <Button
            label={t('odds.notFound.action')}
            onPress={() => (direction ? openSailings(direction.id) : openHome())}
          />
        </EmptyState>
      </ScrollContent>
    );
  }
  return (
    <ScrollContent>
      {errorCode ? <ScheduleErrors schedule={schedule} /> : <Skeleton height={140} count={3} />}
    </ScrollContent>
  );
}
