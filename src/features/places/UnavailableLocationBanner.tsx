import { useI18n } from '../../hooks/useI18n';
import { useStartPoint } from '../../hooks/useStartPoint';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';

/** Says that the device position is unavailable, and which start point replaces it. */
export function UnavailableLocationBanner({ onChangeStart }: { onChangeStart(): void }) {
  const { t } = useI18n();
  const startPoint = useStartPoint();

  function formatBody(): string {
    if (!startPoint) return t('places.start.unavailable.body');
    if (!startPoint.place) return t('places.start.unavailable.fromLastPosition');
    return t('places.start.unavailable.fromPlace', { name: startPoint.place.label });
  }

  return (
    <Banner
      tone="warning"
      icon="location-off"
      title={t('places.start.unavailable.title')}
      body={formatBody()}
      action={
        <Button
          variant="secondary"
          label={t(startPoint ? 'odds.changeStart' : 'odds.needsStart.title')}
          onPress={onChangeStart}
        />
      }
    />
  );
}
