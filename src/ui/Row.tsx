import { StyleSheet, View, type ViewProps } from 'react-native';

import { mapValues } from '../lib/mapValues';
import { spacing } from '../theme/tokens';

interface Props extends ViewProps {
  gap?: keyof typeof spacing;
  /** Sets `flexWrap: wrap`. */
  wrap?: boolean;
  /** Sets `justifyContent: space-between`. */
  spread?: boolean;
}

export function Row({ gap = 'sm', wrap, spread, style, ...rest }: Props) {
  return <View {...rest} style={[styles.row, gapStyles[gap], wrap && styles.wrap, spread && styles.spread, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  wrap: { flexWrap: 'wrap', rowGap: spacing.xs },
  spread: { justifyContent: 'space-between' },
});

const gapStyles = StyleSheet.create(mapValues(spacing, (columnGap) => ({ columnGap })));
