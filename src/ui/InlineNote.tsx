import { StyleSheet } from 'react-native';

import type { BadgeProps } from './Badge';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

/** A caption with an icon. Bold unless `tone` is "muted". */
export function InlineNote({ label, tone = 'muted', icon = 'info-outline' }: BadgeProps) {
  return (
    <Row style={styles.note}>
      <Icon name={icon} size={17} color={tone} />
      <Text variant={tone === 'muted' ? 'caption' : 'captionStrong'} color={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ note: { alignItems: 'flex-start', columnGap: 6 } });
