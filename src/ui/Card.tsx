import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';

interface Props extends ViewProps {
  /** Removes the padding. */
  flush?: boolean;
}

export function Card({ flush, style, ...rest }: Props) {
  const styles = useStyles();
  return <View {...rest} style={[styles.card, !flush && styles.padded, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg, gap: spacing.md },
}));
