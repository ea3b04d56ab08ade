import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import type { TextColor } from '../theme/palettes';
import { createThemedStyles } from '../theme/theme';
import { typeScale, type TypeVariant } from '../theme/tokens';

interface Props extends TextProps {
  variant?: TypeVariant;
  color?: TextColor;
  centered?: boolean;
}

export function Text({ variant = 'body', color = 'text', centered, style, ...rest }: Props) {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      {...rest}
      style={[styles.text, styles[variant], colorStyles[color], centered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  text: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});

const useColorStyles = createThemedStyles((colors) => ({
  text: { color: colors.text },
  muted: { color: colors.muted },
  accent: { color: colors.accent },
  success: { color: colors.success },
  warning: { color: colors.warning },
  danger: { color: colors.danger },
  onSolid: { color: colors.onSolid },
}));
