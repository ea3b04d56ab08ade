import type { Point } from '@dockward/core';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NewPlaceSheet } from '../features/places/NewPlaceSheet';
import { useFinishNewPlace } from '../features/places/useFinishNewPlace';
import { useI18n } from '../hooks/useI18n';
import { useStartPoint } from '../hooks/useStartPoint';
import type { RootStackParams } from '../lib/screenParams';
import { PointPicker } from '../map/PointPicker';
import { MAX_CONTENT_WIDTH, spacing } from '../theme/tokens';
import { Button } from '../ui/Button';
import { Column } from '../ui/Column';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

/** In a shorter window, or with larger text, the hint would leave too little height for the chart. */
const MIN_HEIGHT_FOR_HINT = 580;

export function PickOnMapScreen({ route }: NativeStackScreenProps<RootStackParams, 'PickOnMap'>) {
  const { t } = useI18n();
  const { bottom } = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const startPoint = useStartPoint();
  const finishNewPlace = useFinishNewPlace();
  const [pinPoint, setPinPoint] = useState<Point | null>(null);
  const [isConfirmed, setIsConfirmed] = useState(false);

  return (
    <Screen showBack fullWidth title={t('places.pickOnMap')}>
      <Column fill>
        <PointPicker initial={startPoint?.origin ?? null} onChange={setPinPoint} />
      </Column>
      <Column gap="md" style={[styles.footer, { paddingBottom: spacing.lg + bottom }]}>
        {height / fontScale >= MIN_HEIGHT_FOR_HINT && (
          <Text color="muted" centered>
            {t('places.map.hint')}
          </Text>
        )}
        <Button
          icon="check"
          label={t('places.map.confirm')}
          disabled={!pinPoint}
          onPress={() => setIsConfirmed(true)}
        />
      </Column>
      {isConfirmed && pinPoint && (
        <NewPlaceSheet
          point={pinPoint}
          defaultName={t('places.map.defaultName')}
          asStart={route.params.asStart}
          onClose={() => setIsConfirmed(false)}
          onSaved={finishNewPlace}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH, padding: spacing.lg },
});
