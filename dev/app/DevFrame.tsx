import type { PropsWithChildren } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { dataLabel, devClock } from './devSettings';
import { usePlacesStore } from '../../src/store/places';
import { POULSBO } from '../fixtures/places';

const PLACE_ID = 'poulsbo';

function selectPoulsboAsStart() {
  const poulsbo = { id: PLACE_ID, label: 'Poulsbo', ...POULSBO, createdAt: devClock.now().toISOString() };
  usePlacesStore.setState(({ places }) => ({
    places: [...places.filter(({ id }) => id !== PLACE_ID), poulsbo],
    startId: PLACE_ID,
  }));
}

/** Renders a banner above the app with the data source label and a shortcut to a start point in the region. */
export function DevFrame({ children }: PropsWithChildren) {
  const isPoulsboSelected = usePlacesStore(({ startId }) => startId === PLACE_ID);
  return (
    <SafeAreaProvider>
      <SafeAreaView role="banner" edges={['top', 'left', 'right']} style={styles.banner}>
        <Text role="heading" aria-level={1} numberOfLines={1} style={styles.text}>
          {dataLabel}
        </Text>
        {!isPoulsboSelected && (
          <Pressable role="button" hitSlop={12} onPress={selectPoulsboAsStart}>
            <Text numberOfLines={1} style={[styles.text, styles.link]}>
              Start in Poulsbo
            </Text>
          </Pressable>
        )}
      </SafeAreaView>
      <View role="main" style={styles.content}>
        {children}
      </View>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  banner: { flexDirection: 'row', justifyContent: 'space-between', backgroundColor: '#3b2f73' },
  text: { color: '#ffffff', fontSize: 12, fontWeight: '700', paddingVertical: 6, paddingHorizontal: 16 },
  link: { textDecorationLine: 'underline' },
});
