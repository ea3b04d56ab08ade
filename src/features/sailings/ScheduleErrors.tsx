import { useI18n } from '../../hooks/useI18n';
import type { Schedule } from '../../hooks/useSchedule';
import { useConnectionStore } from '../../store/connection';
import { PanelError } from '../../ui/PanelError';

const SOURCE_NAMES = ['timetable', 'vessels', 'space', 'bulletins'] as const;

/** Shows the request error of `schedule` or, if the request succeeded, one error for each unhealthy operator feed. */
export function ScheduleErrors({ schedule }: { schedule: Schedule }) {
  const { t } = useI18n();
  const isOnline = useConnectionStore((state) => state.isOnline);
  const { data, errorCode } = schedule;
  if (errorCode)
    return <PanelError title={t(data ? 'sailings.errors.refresh' : 'sailings.errors.load')} feed={schedule} />;
  if (!data || !isOnline) return null;

  return SOURCE_NAMES.filter((name) => !data.sources[name].healthy).map((name) => (
    <PanelError key={name} title={t(`sailings.errors.${name}`)} feed={{ ...schedule, errorCode: 'unavailable' }} />
  ));
}
