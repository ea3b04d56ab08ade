import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import type { Tone } from '../theme/palettes';
import { useTheme } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';

type Props = PropsWithChildren<{ icon: IconName; title: string; body: string; tone?: Tone }>;

/** An icon, a title and an explanation. `children` are the action buttons. */
export function EmptyState({ icon, title, body, tone = 'accent', children }: Props) {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.iconCircle, { backgroundColor: colors[`${tone}Soft`] }]}>
        <Icon name={icon} size={30} color={tone} />
      </View>
      <Text variant="title" role="heading" centered>
        {title}
      </Text>
      <Text color="muted" centered>
        {body}
      </Text>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', width: '100%', maxWidth: 400, gap: spacing.xs, paddingVertical: spacing.sm },
  iconCircle: { alignSelf: 'center', borderRadius: radius.pill, padding: spacing.md, marginBottom: spacing.sm },
  actions: { gap: spacing.sm, marginTop: spacing.md },
});
