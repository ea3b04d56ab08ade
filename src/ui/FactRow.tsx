import { StyleSheet } from 'react-native';

import { Column } from './Column';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

/** A non-interactive row with an icon, a title and an optional second line. */
export function FactRow({ icon, title, detail }: { icon: IconName; title: string; detail?: string }) {
  return (
    <Row gap="md" style={styles.row}>
      <Icon name={icon} color="accent" />
      <Column fill>
        <Text variant="strong">{title}</Text>
        {detail ? (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
