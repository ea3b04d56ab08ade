import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FleetList } from './FleetList';
import { FleetSummary } from './FleetSummary';
import type { LiveMap } from './useLiveMap';
import { VesselCard } from './VesselCard';
import { useI18n } from '../../hooks/useI18n';
import { createThemedStyles } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { Text } from '../../ui/Text';

const PANEL_WIDTH = 380;

/** On wide screens: the selected vessel's card, or the fleet summary, above the fleet list. */
export function FleetSidePanel({ map }: { map: LiveMap }) {
  const { t } = useI18n();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.panel, { paddingTop: top }]}>
      <View style={styles.header}>
        {map.selectedVessel ? (
          <VesselCard vessel={map.selectedVessel} now={map.now} onClose={map.clearSelection} />
        ) : (
          <>
            <Text variant="display" role="heading">
              {t('fleet.list.title')}
            </Text>
            <FleetSummary map={map} />
          </>
        )}
      </View>
      <ScrollView contentContainerStyle={styles.list}>
        <FleetList map={map} />
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { width: PANEL_WIDTH, borderLeftWidth: 1, borderColor: colors.border },
  header: { padding: spacing.lg, gap: spacing.xs, borderBottomWidth: 1, borderColor: colors.border },
  list: { padding: spacing.lg, gap: spacing.lg },
}));
