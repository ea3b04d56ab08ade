import { useEffect, useState } from 'react';

import { Disclaimer } from '../features/firstRun/Disclaimer';
import { FirstRunStep } from '../features/firstRun/FirstRunStep';
import { NewPlaceButtons } from '../features/places/NewPlaceButtons';
import { useI18n } from '../hooks/useI18n';
import { useServices } from '../services/services';
import { setLocationPermission } from '../store/location';
import { usePlacesStore } from '../store/places';
import { updateSettings, useSettingsStore } from '../store/settings';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FactRow } from '../ui/FactRow';

function finishFirstRun() {
  updateSettings({ firstRunDone: true });
}

export function FirstRunScreen() {
  const { t } = useI18n();
  const { location } = useServices();
  const disclaimerAccepted = useSettingsStore((state) => state.disclaimerAccepted);
  const hasPlace = usePlacesStore(({ places }) => places.length > 0);
  const [isLocationDenied, setIsLocationDenied] = useState(false);

  useEffect(() => {
    if (isLocationDenied && hasPlace) finishFirstRun();
  }, [isLocationDenied, hasPlace]);

  async function requestLocation() {
    const permission = await location.requestPermission();
    setLocationPermission(permission);
    if (permission === 'granted') finishFirstRun();
    else setIsLocationDenied(true);
  }

  if (!disclaimerAccepted) {
    return (
      <FirstRunStep
        key="disclaimer"
        stepNumber={1}
        title={t('firstRun.welcome.title')}
        body={t('firstRun.welcome.body')}
        actions={
          <Button
            label={t('firstRun.disclaimer.accept')}
            onPress={() => updateSettings({ disclaimerAccepted: true })}
          />
        }
      >
        <Disclaimer />
      </FirstRunStep>
    );
  }

  if (!isLocationDenied) {
    return (
      <FirstRunStep
        key="location"
        stepNumber={2}
        title={t('firstRun.location.title')}
        body={t('firstRun.location.body')}
        // App Store review rejects both a skip button and an "allow" label ahead of the system prompt.
        actions={<Button label={t('firstRun.location.continue')} onPress={requestLocation} />}
      >
        <Card>
          <FactRow
            icon="phone-iphone"
            title={t('firstRun.location.foreground')}
            detail={t('firstRun.location.foregroundDetail')}
          />
          <FactRow
            icon="lock-outline"
            title={t('firstRun.location.privacy')}
            detail={t('firstRun.location.privacyDetail')}
          />
        </Card>
      </FirstRunStep>
    );
  }

  return (
    <FirstRunStep
      key="startPoint"
      stepNumber={2}
      title={t('firstRun.startPoint.title')}
      body={t('firstRun.startPoint.body')}
      actions={
        <>
          <NewPlaceButtons asStart />
          <Button variant="text" label={t('firstRun.startPoint.skip')} onPress={finishFirstRun} />
        </>
      }
    />
  );
}
