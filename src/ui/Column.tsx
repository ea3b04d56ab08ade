import { StyleSheet, View, type ViewProps } from 'react-native';

import { mapValues } from '../lib/mapValues';
import { spacing } from '../theme/tokens';

interface Props extends ViewProps {
  gap?: keyof typeof spacing;
  /** Sets `flex: 1`. */
  fill?: boolean;
}

export function Column({ gap, fill, style, ...rest }: Props) {
  return <View {...rest} style={[gap && gapStyles[gap], fill && styles.fill, style]} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

const gapStyles = StyleSheet.create(mapValues(spacing, (gap) => ({ gap })));
