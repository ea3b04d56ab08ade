import { StyleSheet } from 'react-native';

import { joinAsSentence } from '../../i18n/join';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

export function BreakdownLine({ label, value, total }: { label: string; value: string; total?: boolean }) {
  return (
    <Row accessible role="group" aria-label={joinAsSentence(label, value)} wrap spread>
      <Text variant={total ? 'strong' : 'body'} color={total ? 'text' : 'muted'} style={styles.label}>
        {label}
      </Text>
      <Text variant={total ? 'strong' : 'body'}>{value}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flexGrow: 1, flexBasis: 160 } });
