import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import type { Tone } from '../theme/palettes';
import { useTheme } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'muted', icon }: BadgeProps) {
  const { colors } = useTheme();
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[`${tone}Soft`] }]}>
      {icon && <Icon name={icon} size={15} color={tone} />}
      <Text variant="captionStrong" color={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radius.control, paddingHorizontal: spacing.sm, paddingVertical: 3 },
});
