import type { Point } from '@dockward/core';
import { useState } from 'react';

import { NewPlaceSheet } from './NewPlaceSheet';
import { useI18n } from '../../hooks/useI18n';
import { useLocationStore } from '../../store/location';
import { Button } from '../../ui/Button';

/** Saves the device position as a place. The button is hidden while there is no position. */
export function SaveLocationButton() {
  const { t } = useI18n();
  const position = useLocationStore((state) => state.position);
  const [capturedPosition, setCapturedPosition] = useState<Point | null>(null);
  return (
    <>
      {position && (
        <Button
          variant="secondary"
          icon="my-location"
          label={t('places.list.saveDevice')}
          onPress={() => setCapturedPosition(position)}
        />
      )}
      {capturedPosition && (
        <NewPlaceSheet
          point={capturedPosition}
          defaultName={t('places.list.defaultDeviceName')}
          asStart={false}
          onClose={() => setCapturedPosition(null)}
        />
      )}
    </>
  );
}
