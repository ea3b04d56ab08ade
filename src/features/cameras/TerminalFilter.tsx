import type { Terminal } from '@dockward/core';
import { StyleSheet, View } from 'react-native';

import { useI18n } from '../../hooks/useI18n';
import { spacing } from '../../theme/tokens';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';

interface Props {
  terminals: Terminal[];
  /** Null selects all terminals. */
  selectedId: number | null;
  onSelect(terminalId: number | null): void;
}

export function TerminalFilter({ terminals, selectedId, onSelect }: Props) {
  const { t } = useI18n();
  return (
    <View style={styles.container}>
      <ChipRow label={t('cameras.filterLabel')}>
        <Chip label={t('cameras.allTerminals')} checked={selectedId === null} onPress={() => onSelect(null)} />
        {terminals.map(({ id, shortName }) => (
          <Chip key={id} label={shortName} checked={id === selectedId} onPress={() => onSelect(id)} />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingBottom: spacing.sm } });
