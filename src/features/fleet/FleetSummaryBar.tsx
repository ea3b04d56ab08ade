import type { Vessel } from '@dockward/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { FleetList } from './FleetList';
import { FleetSummary } from './FleetSummary';
import type { LiveMap } from './useLiveMap';
import { useI18n } from '../../hooks/useI18n';
import { spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { Sheet } from '../../ui/Sheet';

/** The fleet summary on narrow screens, with a button that opens the fleet list in a sheet. */
export function FleetSummaryBar({ map }: { map: LiveMap }) {
  const { t } = useI18n();
  const [isListOpen, setIsListOpen] = useState(false);

  function selectVessel(vessel: Vessel) {
    setIsListOpen(false);
    map.focusVessel(vessel);
  }

  return (
    <Card flush style={styles.bar}>
      <Column fill>
        <FleetSummary map={map} />
      </Column>
      <Button
        variant="text"
        icon="format-list-bulleted"
        label={t('fleet.list.open')}
        accessibilityLabel={t('fleet.list.openLabel')}
        onPress={() => setIsListOpen(true)}
      />
      {isListOpen && (
        <Sheet title={t('fleet.list.title')} onClose={() => setIsListOpen(false)}>
          <FleetList map={map} onSelect={selectVessel} />
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 62,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
