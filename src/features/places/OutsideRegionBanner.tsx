import { useI18n } from '../../hooks/useI18n';
import { Banner } from '../../ui/Banner';

export function OutsideRegionBanner() {
  const { t } = useI18n();
  return (
    <Banner
      tone="warning"
      icon="wrong-location"
      title={t('places.outsideRegion.title')}
      body={t('places.outsideRegion.body')}
    />
  );
}
