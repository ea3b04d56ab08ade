import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { FleetList } from './FleetList';
import { FleetSummary } from './FleetSummary';
import type { LiveMap } from './useLiveMap';
import { useI18n } from '../../hooks/useI18n';
import { spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Sheet } from '../../ui/Sheet';

/** Below this window height, divided by the text scale, the summary would cover most of the chart and is omitted. */
const MIN_HEIGHT_FOR_SUMMARY = 400;

/** The fleet summary on narrow screens, with a button that opens the fleet list in a sheet. */
export function FleetSummaryBar({ map }: { map: LiveMap }) {
  const { t } = useI18n();
  const { isListOpen, setIsListOpen } = map;
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_HEIGHT_FOR_SUMMARY;
  return (
    <Card flush style={isCompact ? styles.compactBar : styles.bar}>
      {!isCompact && (
        <ScrollView alwaysBounceVertical={false} style={styles.summary} contentContainerStyle={styles.summaryContent}>
          <FleetSummary map={map} />
        </ScrollView>
      )}
      <Button
        variant="text"
        icon="format-list-bulleted"
        label={t('fleet.list.open')}
        accessibilityLabel={t('fleet.list.openLabel')}
        onPress={() => setIsListOpen(true)}
      />
      {isListOpen && (
        <Sheet title={t('fleet.list.title')} onClose={() => setIsListOpen(false)}>
          <FleetList map={map} />
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, alignSelf: 'stretch' },
  summaryContent: { flexGrow: 1, justifyContent: 'center' },
  compactBar: { alignSelf: 'flex-end', paddingHorizontal: spacing.sm },
  bar: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 62,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
