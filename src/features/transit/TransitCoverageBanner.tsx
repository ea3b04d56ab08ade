import { useI18n } from '../../hooks/useI18n';
import type { TravelReply } from '../../store/travel';
import { Banner } from '../../ui/Banner';

/** Explains options that are missing for lack of a timetable or of a nearby stop. Otherwise renders nothing. */
export function TransitCoverageBanner({ travel }: { travel: TravelReply | undefined }) {
  const { t } = useI18n();
  if (travel?.kind !== 'transit') return null;
  if (travel.stopNearby === false && travel.options.length === 0) {
    return (
      <Banner tone="accent" icon="wrong-location" title={t('transit.noStop.title')} body={t('transit.noStop.body')} />
    );
  }
  if (travel.expired.length === 0) return null;
  const body = t('transit.expired.body', { agencies: travel.expired.join(', ') });
  return <Banner tone="warning" icon="event-busy" title={t('transit.expired.title')} body={body} />;
}
