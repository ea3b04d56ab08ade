import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Text } from './Text';
import { joinAsSentence } from '../i18n/join';
import type { TextColor } from '../theme/palettes';
import { spacing } from '../theme/tokens';

interface Props {
  label: string;
  value: string;
  /** Unit or source, shown below `value`. */
  detail?: string;
  color?: TextColor;
}

/** A large labelled value. Group several in a `ReadoutRow`. */
export function Readout({ label, value, detail, color }: Props) {
  return (
    <Card flush accessible role="group" aria-label={joinAsSentence(label, value, detail)} style={styles.readout}>
      <Text variant="label" color="muted" centered>
        {label}
      </Text>
      <Text variant="numeral" color={color} centered>
        {value}
      </Text>
      {detail ? (
        <Text variant="caption" color="muted" centered>
          {detail}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  readout: {
    flexGrow: 1,
    minWidth: '22%',
    maxWidth: '100%',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
});
