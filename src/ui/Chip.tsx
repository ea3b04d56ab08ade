import { Text } from './Text';
import { TouchTarget } from './TouchTarget';
import { createThemedStyles } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';

interface Props {
  label: string;
  /** Secondary line of text. */
  detail?: string;
  checked: boolean;
  onPress(): void;
}

/** A radio button in a `ChipRow`. */
export function Chip({ label, detail, checked, onPress }: Props) {
  const styles = useStyles();
  return (
    <TouchTarget role="radio" aria-checked={checked} onPress={onPress} style={[styles.chip, checked && styles.checked]}>
      <Text variant="captionStrong" color={checked ? 'onSolid' : 'text'} centered>
        {label}
      </Text>
      {detail ? (
        <Text variant="caption" color={checked ? 'onSolid' : 'muted'} centered>
          {detail}
        </Text>
      ) : null}
    </TouchTarget>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  checked: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
