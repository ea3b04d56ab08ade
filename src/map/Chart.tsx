import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ChartAttribution } from './ChartAttribution';
import { CAMERA_ANIMATION_MS } from './constants';
import { buildChartStyle } from './style';
import type { CameraController } from './useCamera';
import { useChartTheme } from './useChartTheme';
import { useI18n } from '../hooks/useI18n';
import type { CameraPosition, ChartViewProps } from '../services/chart';
import { useServices } from '../services/services';
import { radius, spacing } from '../theme/tokens';
import { RetryBanner } from '../ui/RetryBanner';

interface Props extends Pick<ChartViewProps, 'overlays' | 'onPress'> {
  /** Describes the chart to screen readers. */
  label: string;
  camera: CameraController;
  header?: ReactNode;
  /** Banners. They scroll together with the chart's own load error. */
  notices?: ReactNode;
  onCameraIdle?(position: CameraPosition): void;
}

/** The bundled chart, with its attribution. `header`, `notices` and `children` form a column on top of it. */
export function Chart({
  label,
  camera,
  overlays,
  onPress,
  onCameraIdle,
  header,
  notices,
  children,
}: PropsWithChildren<Props>) {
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
        {!hasFailed && (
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
        {header}
        <ScrollView alwaysBounceVertical={false} style={styles.notices} contentContainerStyle={styles.noticesContent}>
          {hasFailed && (
            <RetryBanner
              title={t('fleet.chart.failedTitle')}
              body={t('fleet.chart.failedBody')}
              onRetry={() => setHasFailed(false)}
            />
          )}
          {notices}
        </ScrollView>
        {children}
      </View>
      <ChartAttribution />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  notices: { flexGrow: 0, borderRadius: radius.card, marginTop: spacing.sm, marginHorizontal: spacing.md },
  noticesContent: { gap: spacing.sm },
});
