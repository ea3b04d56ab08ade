import type { Point } from '@dockward/core';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chart } from './Chart';
import { ChartControls } from './ChartControls';
import { clampToChart, isOnChart, toLngLat, toPoint } from './geometry';
import { buildRiderOverlay } from './riderOverlay';
import { useCamera } from './useCamera';
import { useChartTheme } from './useChartTheme';
import { useRiderPosition } from './useRiderPosition';
import { useI18n } from '../hooks/useI18n';
import type { CameraPosition } from '../services/chart';
import { spacing } from '../theme/tokens';
import { Icon } from '../ui/Icon';

/** Downtown Seattle, at a zoom that shows both shores of Puget Sound. */
const DEFAULT_POSITION: CameraPosition = { center: [-122.332, 47.606], zoom: 9 };
const INITIAL_POINT_ZOOM = 11;

const PIN_SIZE = 48;
/** The tip of the `place` icon is 10/24 of its size below its centre. */
const PIN_TIP_OFFSET = (PIN_SIZE * 10) / 24;

interface Props {
  /** Read on mount only. When it is null or outside the chart, the pin starts at `DEFAULT_POSITION`. */
  initial: Point | null;
  /** Called on mount with the pin's starting point, and again each time the chart stops moving. */
  onChange(point: Point): void;
}

/** A chart under a fixed pin, which the rider positions by dragging or tapping. It fills its parent. */
export function PointPicker({ initial, onChange }: Props) {
  const { t } = useI18n();
  const theme = useChartTheme();
  const riderPosition = useRiderPosition();
  const overlays = useMemo(() => [buildRiderOverlay(riderPosition, theme)], [riderPosition, theme]);
  const [startPosition] = useState(
    initial && isOnChart(initial) ? { center: toLngLat(initial), zoom: INITIAL_POINT_ZOOM } : DEFAULT_POSITION,
  );
  const camera = useCamera(startPosition);

  const reportStartPosition = useEffectEvent(() => onChange(toPoint(startPosition.center)));
  useEffect(() => {
    reportStartPosition();
  }, []);

  return (
    <Chart
      label={t('fleet.chart.pickerLabel')}
      camera={camera}
      overlays={overlays}
      onPress={({ lngLat }) => camera.moveTo({ center: clampToChart(lngLat) })}
      onCameraIdle={({ center }) => onChange(toPoint(center))}
    >
      <View style={[StyleSheet.absoluteFill, styles.pin]}>
        <Icon name="place" size={PIN_SIZE} color="accent" />
      </View>
      <View style={styles.controls}>
        <ChartControls camera={camera} />
      </View>
    </Chart>
  );
}

const styles = StyleSheet.create({
  pin: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none', paddingBottom: PIN_TIP_OFFSET * 2 },
  controls: { flex: 1, padding: spacing.md, pointerEvents: 'box-none' },
});
