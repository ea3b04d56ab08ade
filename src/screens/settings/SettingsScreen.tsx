import { MAX_BUFFER_MIN, type TravelMode } from '@dockward/core';
import { useState } from 'react';

import { Disclaimer } from '../../features/firstRun/Disclaimer';
import { NotificationTestRow } from '../../features/reminders/NotificationTestRow';
import { TravelModeControl } from '../../features/sailings/TravelModeControl';
import { EraseDataSheet } from '../../features/settings/EraseDataSheet';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useI18n } from '../../hooks/useI18n';
import { joinWithDots } from '../../i18n/join';
import { usePlacesStore } from '../../store/places';
import { updateSettings, useSettingsStore } from '../../store/settings';
import { setTravelMode } from '../../store/trip';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { MinutesSlider } from '../../ui/MinutesSlider';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

function setDefaultMode(defaultMode: TravelMode) {
  updateSettings({ defaultMode });
  setTravelMode(null);
}

export function SettingsScreen() {
  const { t, language } = useI18n();
  const { openSettings } = useAppNavigation();
  const { defaultMode, bufferMin, theme } = useSettingsStore();
  const placeCount = usePlacesStore(({ places }) => places.length);
  const [isEraseOpen, setIsEraseOpen] = useState(false);

  return (
    <Screen title={t('common.tabs.Settings')}>
      <ScrollContent>
        <Section title={t('settings.trips')}>
          <ListCard>
            <ListRow
              icon="place"
              title={t('settings.places')}
              detail={placeCount > 0 ? t('settings.placeCount', { count: placeCount }) : t('settings.noPlaces')}
              showChevron
              onPress={() => openSettings('Places')}
            />
          </ListCard>
          <Card>
            <Text variant="strong">{t('settings.defaultMode')}</Text>
            <TravelModeControl value={defaultMode} onChange={setDefaultMode} />
          </Card>
          <Card>
            <Column>
              <MinutesSlider
                label={t('settings.buffer')}
                value={bufferMin}
                max={MAX_BUFFER_MIN}
                onChange={(minutes) => updateSettings({ bufferMin: minutes })}
              />
              <Text variant="caption" color="muted">
                {t('settings.bufferHint')}
              </Text>
            </Column>
          </Card>
        </Section>
        <Section title={t('settings.app')}>
          <ListCard>
            <NotificationTestRow />
            <ListRow
              icon="palette"
              title={t('settings.appearance')}
              detail={joinWithDots(t(`settings.themes.${theme}`), t(`settings.languages.${language}`))}
              showChevron
              onPress={() => openSettings('Appearance')}
            />
            <ListRow
              icon="menu-book"
              title={t('settings.about.title')}
              showChevron
              onPress={() => openSettings('About')}
            />
            <ListRow
              icon="delete-outline"
              title={t('settings.erase.title')}
              destructive
              onPress={() => setIsEraseOpen(true)}
            />
          </ListCard>
        </Section>
        <Disclaimer />
      </ScrollContent>
      {isEraseOpen && <EraseDataSheet onClose={() => setIsEraseOpen(false)} />}
    </Screen>
  );
}
