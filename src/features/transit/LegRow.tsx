import type { TransitLeg } from '@dockward/core';
import { StyleSheet } from 'react-native';

import { describeLeg, formatLegDetails, formatLegTitle, getLatenessNote, MODE_ICONS } from './transitText';
import { useI18n } from '../../hooks/useI18n';
import { Column } from '../../ui/Column';
import { Icon } from '../../ui/Icon';
import { InlineNote } from '../../ui/InlineNote';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

export function LegRow({ leg }: { leg: TransitLeg }) {
  const i18n = useI18n();
  const isWalk = leg.mode === 'walk';
  const latenessNote = getLatenessNote(i18n, leg);
  const textProps = isWalk ? ({ variant: 'caption', color: 'muted' } as const) : ({ variant: 'strong' } as const);
  return (
    <Row accessible role="group" aria-label={describeLeg(i18n, leg)} gap="md" style={!isWalk && styles.alignTop}>
      <Icon name={MODE_ICONS[leg.mode]} color={isWalk ? 'muted' : 'accent'} />
      <Column fill>
        <Row wrap style={styles.alignTop}>
          <Text {...textProps} style={styles.title}>
            {formatLegTitle(i18n, leg)}
          </Text>
          <Text {...textProps} style={styles.time}>
            {i18n.formatTime(leg.departAt)}
          </Text>
        </Row>
        {formatLegDetails(i18n, leg).map((text) => (
          <Text key={text} variant="caption" color="muted">
            {text}
          </Text>
        ))}
        {latenessNote && <InlineNote {...latenessNote} />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  alignTop: { alignItems: 'flex-start' },
  // With large text the time wraps below the title.
  title: { flexGrow: 1, flexBasis: 130 },
  time: { fontVariant: ['tabular-nums'] },
});
