import { useState } from 'react';
import { View } from 'react-native';

import { NewPlaceButtons } from './NewPlaceButtons';
import { describePosition } from './placeText';
import { useI18n } from '../../hooks/useI18n';
import { useStartPoint } from '../../hooks/useStartPoint';
import { useServices } from '../../services/services';
import { setLocationPermission, useLocationStore } from '../../store/location';
import { selectStartPoint, usePlacesStore } from '../../store/places';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';

function useLocationProblem(): 'denied' | 'unavailable' | null {
  return useLocationStore(({ permission, isUnavailable }) => {
    if (permission !== 'granted') return 'denied';
    return isUnavailable ? 'unavailable' : null;
  });
}

export function StartPointSheet({ onClose }: { onClose(): void }) {
  const { t } = useI18n();
  const { location, openSystemSettings } = useServices();
  const places = usePlacesStore((state) => state.places);
  const startPlace = useStartPoint()?.place;
  const locationProblem = useLocationProblem();
  const [isDeviceRequested, setIsDeviceRequested] = useState(false);

  function selectAndClose(startId: string | null) {
    selectStartPoint(startId);
    onClose();
  }

  async function selectDevice() {
    const permission = await location.requestPermission();
    setLocationPermission(permission);
    if (permission === 'granted' && locationProblem !== 'unavailable') selectAndClose(null);
    else setIsDeviceRequested(true);
  }

  return (
    <Sheet title={t('places.start.title')} onClose={onClose}>
      {isDeviceRequested && locationProblem && (
        <Banner
          tone="warning"
          icon="location-off"
          title={t(`places.start.${locationProblem}.title`)}
          body={t(`places.start.${locationProblem}.body`)}
          action={<Button variant="secondary" label={t('common.openSettings')} onPress={openSystemSettings} />}
        />
      )}
      <View role="radiogroup" aria-label={t('places.start.title')}>
        <ListCard>
          <ListRow
            icon="my-location"
            title={t('places.start.device')}
            detail={t(locationProblem ? `places.start.${locationProblem}.summary` : 'places.start.deviceDetail')}
            checked={!startPlace && !locationProblem}
            onPress={selectDevice}
          />
          {places.map((place) => (
            <ListRow
              key={place.id}
              icon="place"
              title={place.label}
              detail={describePosition(place)}
              checked={place.id === startPlace?.id}
              onPress={() => selectAndClose(place.id)}
            />
          ))}
        </ListCard>
      </View>
      <Section title={t('places.list.add')}>
        <NewPlaceButtons asStart onNavigate={onClose} />
      </Section>
    </Sheet>
  );
}
