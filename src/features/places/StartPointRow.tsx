import { useState } from 'react';

import { StartPointSheet } from './StartPointSheet';
import { useI18n } from '../../hooks/useI18n';
import { useIsLocating, useStartPoint } from '../../hooks/useStartPoint';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';

/** Names the current start point and opens `StartPointSheet`. */
export function StartPointRow() {
  const { t } = useI18n();
  const startPoint = useStartPoint();
  const isLocating = useIsLocating();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const place = startPoint?.place;
  const deviceTitle = t(startPoint || isLocating ? 'places.start.fromDevice' : 'places.start.none');

  return (
    <>
      <ListCard>
        <ListRow
          icon={place ? 'place' : 'my-location'}
          title={place ? t('places.start.from', { name: place.label }) : deviceTitle}
          detail={t('odds.changeStart')}
          showChevron
          onPress={() => setIsSheetOpen(true)}
        />
      </ListCard>
      {isSheetOpen && <StartPointSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
