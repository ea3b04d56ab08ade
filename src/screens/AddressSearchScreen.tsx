import { MAX_PLACE_QUERY_LENGTH, type PlaceMatch } from '@dockward/core';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NewPlaceSheet } from '../features/places/NewPlaceSheet';
import { splitMatchLabel } from '../features/places/placeText';
import { SearchResults } from '../features/places/SearchResults';
import { useFinishNewPlace } from '../features/places/useFinishNewPlace';
import { usePlaceSearch } from '../features/places/usePlaceSearch';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useI18n } from '../hooks/useI18n';
import type { RootStackParams } from '../lib/screenParams';
import { setAddressDraft, useAddressDraftStore } from '../store/addressDraft';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';
import { TextField } from '../ui/TextField';

export function AddressSearchScreen({ route }: NativeStackScreenProps<RootStackParams, 'AddressSearch'>) {
  const { asStart } = route.params;
  const { t } = useI18n();
  const { bottom } = useSafeAreaInsets();
  const { openMapPicker } = useAppNavigation();
  const finishNewPlace = useFinishNewPlace();
  const text = useAddressDraftStore((state) => state.text);
  const search = usePlaceSearch(text);
  const [selectedMatch, setSelectedMatch] = useState<PlaceMatch | null>(null);

  function selectMatch(match: PlaceMatch) {
    Keyboard.dismiss();
    setSelectedMatch(match);
  }

  function switchToMap() {
    Keyboard.dismiss();
    openMapPicker(asStart);
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Screen showBack title={t('places.search.title')}>
        <ScrollContent>
          <TextField
            label={t('places.search.label')}
            placeholder={t('places.search.placeholder')}
            icon="search"
            busy={search.isLoading}
            value={text}
            onChangeText={setAddressDraft}
            maxLength={MAX_PLACE_QUERY_LENGTH}
            autoFocus
            autoCorrect={false}
            autoCapitalize="words"
            autoComplete="street-address"
            enterKeyHint="search"
          />
          <View aria-live="polite">
            <SearchResults text={text} search={search} onSelect={selectMatch} />
          </View>
          <Button
            variant="secondary"
            icon="map"
            label={t('places.pickOnMap')}
            onPress={switchToMap}
            style={{ marginBottom: bottom }}
          />
        </ScrollContent>
      </Screen>
      {selectedMatch && (
        <NewPlaceSheet
          point={selectedMatch}
          defaultName={
            selectedMatch.kind === 'coordinates' ? t('places.map.defaultName') : splitMatchLabel(selectedMatch).name
          }
          asStart={asStart}
          onClose={() => setSelectedMatch(null)}
          onSaved={finishNewPlace}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
