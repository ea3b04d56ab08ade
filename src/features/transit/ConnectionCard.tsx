import type { TransitOption } from '@dockward/core';
import { StyleSheet } from 'react-native';

import { LegList } from './LegList';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useI18n } from '../../hooks/useI18n';
import { spacing } from '../../theme/tokens';
import { Column } from '../../ui/Column';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

/** The legs of the planned connection, with a link to Transit Leg. */
export function ConnectionCard({ sailingId, connection }: { sailingId: string; connection: TransitOption }) {
  const { t } = useI18n();
  const { openTransitLeg } = useAppNavigation();
  return (
    <ListCard>
      <Column gap="md" style={styles.legs}>
        <Text variant="label" color="muted" role="heading">
          {t('transit.yourConnection')}
        </Text>
        <LegList legs={connection.legs} />
      </Column>
      <ListRow showChevron icon="alt-route" title={t('transit.seeOptions')} onPress={() => openTransitLeg(sailingId)} />
    </ListCard>
  );
}

const styles = StyleSheet.create({ legs: { padding: spacing.lg } });
