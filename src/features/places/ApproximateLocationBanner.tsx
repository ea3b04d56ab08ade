import { useI18n } from '../../hooks/useI18n';
import { useStartPoint } from '../../hooks/useStartPoint';
import { useServices } from '../../services/services';
import { useLocationStore } from '../../store/location';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';

/** Renders only while the start point is a device position with a large error radius. */
export function ApproximateLocationBanner() {
  const { t } = useI18n();
  const { openSystemSettings } = useServices();
  const isApproximate = useLocationStore((state) => state.isApproximate);
  const startsFromDevice = useStartPoint()?.place === null;
  if (!isApproximate || !startsFromDevice) return null;
  return (
    <Banner
      tone="warning"
      icon="location-searching"
      title={t('odds.approximate.title')}
      body={t('odds.approximate.body')}
      action={<Button variant="secondary" label={t('common.openSettings')} onPress={openSystemSettings} />}
    />
  );
}
