import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import type { TextColor } from '../theme/palettes';
import { useTheme } from '../theme/theme';
import { typeScale, type TypeVariant } from '../theme/tokens';

interface Props extends TextProps {
  variant?: TypeVariant;
  color?: TextColor;
  centered?: boolean;
}

export function Text({ variant = 'body', color = 'text', centered, style, ...rest }: Props) {
  const { colors } = useTheme();
  return (
    <NativeText
      {...rest}
      style={[styles.text, styles[variant], { color: colors[color] }, centered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  text: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
