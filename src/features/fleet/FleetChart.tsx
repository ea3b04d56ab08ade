import { type PropsWithChildren, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RouteFilterChips } from './RouteFilterChips';
import { buildTrackOverlay } from './trackOverlay';
import type { LiveMap } from './useLiveMap';
import { buildVesselOverlay } from './vesselOverlay';
import { useI18n } from '../../hooks/useI18n';
import { Chart } from '../../map/Chart';
import { buildRiderOverlay } from '../../map/riderOverlay';
import { useChartTheme } from '../../map/useChartTheme';
import { useRiderPosition } from '../../map/useRiderPosition';
import { spacing } from '../../theme/tokens';
import { OfflineBanner } from '../../ui/OfflineBanner';
import { PanelError } from '../../ui/PanelError';

/** The fleet on the chart, with the route filter and any errors floating at the top and `children` at the bottom. */
export function FleetChart({ map, children }: PropsWithChildren<{ map: LiveMap }>) {
  const { feed, filter, vessels, now } = map;
  const i18n = useI18n();
  const theme = useChartTheme();
  const { top } = useSafeAreaInsets();
  const riderPosition = useRiderPosition();
  const selectedId = map.selectedVessel?.id ?? null;
  const overlays = useMemo(
    () => [
      buildTrackOverlay(filter, theme),
      buildRiderOverlay(riderPosition, theme),
      buildVesselOverlay({ vessels, selectedId, now, i18n, theme }),
    ],
    [filter, riderPosition, vessels, selectedId, now, i18n, theme],
  );

  return (
    <Chart
      label={i18n.t('fleet.chart.fleetLabel')}
      camera={map.camera}
      overlays={overlays}
      onPress={map.handleChartPress}
      header={
        <View style={{ marginTop: top + spacing.sm }}>
          <RouteFilterChips value={filter} onChange={map.applyFilter} />
        </View>
      }
      notices={
        <>
          {feed.data && <OfflineBanner asOf={feed.data.source.fetchedAt ?? feed.data.asOf} />}
          <PanelError title={i18n.t('fleet.unavailable')} feed={feed} />
        </>
      }
    >
      <View style={styles.bottom}>{children}</View>
    </Chart>
  );
}

const styles = StyleSheet.create({
  bottom: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.md,
    pointerEvents: 'box-none',
  },
});
