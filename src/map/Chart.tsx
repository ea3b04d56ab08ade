import { type PropsWithChildren, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ChartAttribution } from './ChartAttribution';
import { CAMERA_ANIMATION_MS } from './constants';
import { buildChartStyle } from './style';
import type { CameraController } from './useCamera';
import { useChartTheme } from './useChartTheme';
import { useI18n } from '../hooks/useI18n';
import type { CameraPosition, ChartViewProps } from '../services/chart';
import { useServices } from '../services/services';
import { spacing } from '../theme/tokens';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

interface Props extends Pick<ChartViewProps, 'overlays' | 'onPress'> {
  /** Describes the chart to screen readers. */
  label: string;
  camera: CameraController;
  onCameraIdle?(position: CameraPosition): void;
}

/** The bundled chart in the current theme, with its attribution. `children` are laid out in a column on top of it. */
export function Chart({ label, camera, overlays, onPress, onCameraIdle, children }: PropsWithChildren<Props>) {
  const { Chart: ChartView } = useServices();
  const { t } = useI18n();
  const theme = useChartTheme();
  const isMotionReduced = useReducedMotion();
  const [hasFailed, setHasFailed] = useState(false);

  function handleCameraIdle(position: CameraPosition) {
    camera.recordPosition(position);
    onCameraIdle?.(position);
  }

  return (
    <View style={styles.fill}>
      <View style={[styles.fill, { backgroundColor: theme.palette.water }]}>
        {hasFailed ? (
          <View style={[StyleSheet.absoluteFill, styles.error]}>
            <EmptyState
              icon="error-outline"
              tone="danger"
              title={t('fleet.chart.failedTitle')}
              body={t('fleet.chart.failedBody')}
            >
              <Button
                variant="secondary"
                icon="refresh"
                label={t('common.retry')}
                onPress={() => setHasFailed(false)}
              />
            </EmptyState>
          </View>
        ) : (
          <View accessible role="img" aria-label={label} style={StyleSheet.absoluteFill}>
            <ChartView
              key={theme.id}
              buildStyle={(urls) => buildChartStyle(urls, theme.palette, theme.textScale)}
              overlays={overlays}
              initialCameraTarget={camera.initialTarget}
              cameraTarget={camera.target}
              cameraAnimationMs={isMotionReduced ? 0 : CAMERA_ANIMATION_MS}
              onPress={onPress}
              onCameraIdle={handleCameraIdle}
              onError={() => setHasFailed(true)}
            />
          </View>
        )}
        {children}
      </View>
      <ChartAttribution />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  error: { justifyContent: 'center', padding: spacing.xl },
});
