import type { TravelMode } from '@dockward/core';

import { useI18n } from '../../hooks/useI18n';
import { SegmentedControl } from '../../ui/SegmentedControl';

export function TravelModeControl({ value, onChange }: { value: TravelMode; onChange(mode: TravelMode): void }) {
  const { t } = useI18n();
  return (
    <SegmentedControl
      label={t('sailings.travelMode')}
      options={[
        { value: 'drive', label: t('sailings.mode.drive'), icon: 'directions-car' },
        { value: 'transit', label: t('sailings.mode.transit'), icon: 'directions-bus' },
      ]}
      value={value}
      onChange={onChange}
    />
  );
}
