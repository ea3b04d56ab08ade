import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FleetChart } from '../features/fleet/FleetChart';
import { FleetSidePanel } from '../features/fleet/FleetSidePanel';
import { FleetSummaryBar } from '../features/fleet/FleetSummaryBar';
import { useLiveMap } from '../features/fleet/useLiveMap';
import { useVesselParam } from '../features/fleet/useVesselParam';
import { VesselCard } from '../features/fleet/VesselCard';
import { useIsWide } from '../hooks/useIsWide';
import { ChartControls } from '../map/ChartControls';
import { createThemedStyles } from '../theme/theme';

export function MapScreen() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const map = useLiveMap();
  useVesselParam(map);

  // The navigator's side rail takes the left inset on wide screens, and its tab bar the bottom inset on narrow ones.
  if (isWide) {
    return (
      <View style={[styles.screen, { paddingRight: insets.right, paddingBottom: insets.bottom }]}>
        <FleetChart map={map}>
          <ChartControls camera={map.camera} />
        </FleetChart>
        <FleetSidePanel map={map} />
      </View>
    );
  }
  return (
    <View style={[styles.screen, { paddingRight: insets.right, paddingLeft: insets.left }]}>
      <FleetChart map={map}>
        {map.selectedVessel ? (
          <VesselCard vessel={map.selectedVessel} now={map.now} onClose={map.clearSelection} />
        ) : (
          <>
            <ChartControls camera={map.camera} />
            <FleetSummaryBar map={map} />
          </>
        )}
      </FleetChart>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
}));
