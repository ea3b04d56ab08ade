import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { toLngLat } from './geometry';
import type { CameraController } from './useCamera';
import { useRiderPosition } from './useRiderPosition';
import { useI18n } from '../hooks/useI18n';
import { spacing } from '../theme/tokens';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';

const RIDER_ZOOM = 12;

/** In a shorter window the buttons form a row. */
const MIN_HEIGHT_FOR_COLUMN = 500;

/** Zoom buttons, and a button that centres the chart on the rider when their position is known. */
export function ChartControls({ camera }: { camera: CameraController }) {
  const { t } = useI18n();
  const riderPosition = useRiderPosition();
  const { height, fontScale } = useWindowDimensions();
  const flexDirection = height / fontScale >= MIN_HEIGHT_FOR_COLUMN ? 'column' : 'row';
  return (
    <View style={styles.container}>
      <View style={[styles.controls, { flexDirection }]}>
        {riderPosition && (
          <Card flush>
            <IconButton
              icon="my-location"
              label={t('fleet.chart.showPosition')}
              onPress={() => camera.moveTo({ center: toLngLat(riderPosition), zoom: RIDER_ZOOM })}
            />
          </Card>
        )}
        <Card flush style={{ flexDirection }}>
          <IconButton icon="add" color="text" label={t('fleet.chart.zoomIn')} onPress={() => camera.zoomBy(1)} />
          <IconButton icon="remove" color="text" label={t('fleet.chart.zoomOut')} onPress={() => camera.zoomBy(-1)} />
        </Card>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Takes only the space that is left, so that with large text the buttons give way to their siblings.
  container: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  controls: { gap: spacing.sm },
});
