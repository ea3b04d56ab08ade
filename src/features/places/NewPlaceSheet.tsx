import { formatCoordinates, inRegion, type PlaceMatch, type Point } from '@dockward/core';
import { randomUUID } from 'expo-crypto';

import { OutsideRegionBanner } from './OutsideRegionBanner';
import { createUniqueName } from './placeName';
import { PlaceNameSheet } from './PlaceNameSheet';
import { useI18n } from '../../hooks/useI18n';
import { useServices } from '../../services/services';
import { addPlace, usePlacesStore } from '../../store/places';
import { FactRow } from '../../ui/FactRow';
import { Sheet } from '../../ui/Sheet';

interface Props {
  /** A search match, or a bare point from the map or the device. */
  point: Point & Partial<PlaceMatch>;
  defaultName: string;
  asStart: boolean;
  onClose(): void;
  /** Called after `onClose` when the place was saved. */
  onSaved?(): void;
}

export function NewPlaceSheet({ point, defaultName, asStart, onClose, onSaved }: Props) {
  const { t } = useI18n();
  const { clock } = useServices();
  const takenNames = usePlacesStore((state) => state.places).map(({ label }) => label);

  function savePlace(label: string) {
    const { lat, lon, label: address } = point;
    addPlace({ id: randomUUID(), label, address, lat, lon, createdAt: clock.now().toISOString() }, asStart);
    onClose();
    onSaved?.();
  }

  if (!inRegion(point)) {
    return (
      <Sheet title={t('places.name.addTitle')} onClose={onClose}>
        <OutsideRegionBanner />
      </Sheet>
    );
  }

  return (
    <PlaceNameSheet
      title={t('places.name.addTitle')}
      saveLabel={t(asStart ? 'places.name.saveAsStart' : 'common.save')}
      initialName={createUniqueName(defaultName, takenNames)}
      takenNames={takenNames}
      onSave={savePlace}
      onClose={onClose}
    >
      <FactRow
        icon="place"
        title={point.label ?? formatCoordinates(point)}
        detail={point.approximate ? t('places.search.approximate') : undefined}
      />
    </PlaceNameSheet>
  );
}
