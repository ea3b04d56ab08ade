import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TouchTarget } from './TouchTarget';
import { createThemedStyles } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';

interface Props<Value> {
  label: string;
  options: { value: Value; label: string; icon: IconName }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({ label, options, value, onChange }: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const checked = option.value === value;
        const color = checked ? 'accent' : 'muted';
        return (
          <TouchTarget
            key={option.value}
            role="radio"
            aria-checked={checked}
            onPress={() => onChange(option.value)}
            style={[styles.segment, checked && styles.checked]}
          >
            <Icon name={option.icon} size={20} color={color} />
            <Text variant="strong" color={color}>
              {option.label}
            </Text>
          </TouchTarget>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.control, backgroundColor: colors.mutedSoft },
  segment: {
    flexGrow: 1,
    minWidth: '50%',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  checked: { backgroundColor: colors.surface, borderColor: colors.accent },
}));
