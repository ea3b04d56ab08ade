import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from './Column';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { joinAsSentence } from '../i18n/join';
import type { Tone } from '../theme/palettes';
import { useTheme } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';

interface Props {
  tone: Tone;
  icon: IconName;
  title: string;
  body?: string;
  /** A button, rendered beside the text or wrapped below it. */
  action?: ReactNode;
}

export function Banner({ tone, icon, title, body, action }: Props) {
  const { colors } = useTheme();
  useAnnouncement(tone === 'danger' ? joinAsSentence(title, body) : undefined);
  return (
    <Row
      wrap
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: colors[`${tone}Soft`] }]}
    >
      <Row gap="md" style={styles.message}>
        <Icon name={icon} color={tone} />
        <Column fill>
          <Text variant="strong" color={tone === 'muted' ? 'text' : tone}>
            {title}
          </Text>
          {body ? <Text variant="caption">{body}</Text> : null}
        </Column>
      </Row>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { justifyContent: 'flex-end', borderRadius: radius.card, paddingHorizontal: spacing.md, paddingVertical: 10 },
  message: { flexGrow: 1, flexBasis: 190, minWidth: '55%', alignItems: 'flex-start' },
});
