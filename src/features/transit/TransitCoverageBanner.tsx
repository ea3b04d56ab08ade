import { useI18n } from '../../hooks/useI18n';
import type { TravelReply } from '../../store/travel';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';

interface Props {
  travel: TravelReply | undefined;
  /** Adds a button, for a screen that has no other control for the start point. */
  onChangeStart?(): void;
}

/** Explains options that are missing for lack of a timetable or of a nearby stop. Otherwise renders nothing. */
export function TransitCoverageBanner({ travel, onChangeStart }: Props) {
  const { t } = useI18n();
  if (travel?.kind !== 'transit') return null;
  if (travel.stopNearby === false && travel.options.length === 0) {
    return (
      <Banner
        tone="accent"
        icon="wrong-location"
        title={t('transit.noStop.title')}
        body={t('transit.noStop.body')}
        action={onChangeStart && <Button variant="secondary" label={t('odds.changeStart')} onPress={onChangeStart} />}
      />
    );
  }
  if (travel.expired.length === 0) return null;
  const body = t('transit.expired.body', { agencies: travel.expired.join(', ') });
  return <Banner tone="warning" icon="event-busy" title={t('transit.expired.title')} body={body} />;
}
