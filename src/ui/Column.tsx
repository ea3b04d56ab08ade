import { View, type ViewProps } from 'react-native';

import { spacing } from '../theme/tokens';

interface Props extends ViewProps {
  gap?: keyof typeof spacing;
  /** Sets `flex: 1`. */
  fill?: boolean;
}

export function Column({ gap, fill, style, ...rest }: Props) {
  return <View {...rest} style={[gap && { gap: spacing[gap] }, fill && { flex: 1 }, style]} />;
}
