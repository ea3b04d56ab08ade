import { useState } from 'react';

import { StartPointSheet } from './StartPointSheet';
import { UnavailableLocationBanner } from './UnavailableLocationBanner';
import { useI18n } from '../../hooks/useI18n';
import { useIsLocating, useIsLocationUnavailable, useStartPoint } from '../../hooks/useStartPoint';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';

/** Names the current start point and opens `StartPointSheet`. */
export function StartPointRow() {
  const { t } = useI18n();
  const startPoint = useStartPoint();
  const isLocating = useIsLocating();
  const isLocationUnavailable = useIsLocationUnavailable();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = () => setIsSheetOpen(true);
  const place = startPoint?.place;
  const deviceTitle = t(startPoint || isLocating ? 'places.start.fromDevice' : 'places.start.none');

  return (
    <>
      {isLocationUnavailable ? (
        <UnavailableLocationBanner onChangeStart={openSheet} />
      ) : (
        <ListCard>
          <ListRow
            icon={place ? 'place' : 'my-location'}
            title={place ? t('places.start.from', { name: place.label }) : deviceTitle}
            detail={t('odds.changeStart')}
            showChevron
            onPress={openSheet}
          />
        </ListCard>
      )}
      {isSheetOpen && <StartPointSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
