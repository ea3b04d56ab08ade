import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TouchTarget } from './TouchTarget';
import type { TextColor } from '../theme/palettes';
import { createThemedStyles, useTheme } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';

const LABEL_COLORS = { primary: 'onSolid', secondary: 'accent', text: 'accent', danger: 'onSolid' } satisfies Record<
  string,
  TextColor
>;

interface Props {
  label: string;
  onPress(): void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  /** Overrides `label` for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy,
  disabled,
  accessibilityLabel,
  style,
}: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];
  return (
    <TouchTarget
      aria-label={accessibilityLabel ?? label}
      aria-busy={busy}
      disabled={disabled}
      onPress={busy ? undefined : () => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {busy ? (
        <ActivityIndicator color={colors[color]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <Text variant="strong" color={color} centered>
        {label}
      </Text>
    </TouchTarget>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  text: { paddingHorizontal: spacing.sm },
  danger: { backgroundColor: colors.danger },
}));
