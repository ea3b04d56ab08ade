import { Image } from 'expo-image';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import logo from '../../../assets/brand/emblem.png';
import { useI18n } from '../../hooks/useI18n';
import { createThemedStyles } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';
import { Column } from '../../ui/Column';
import { Text } from '../../ui/Text';

const STEP_COUNT = 2;

interface Props {
  /** Starts at 1. */
  stepNumber: number;
  title: string;
  body: string;
  actions: ReactNode;
}

export function FirstRunStep({ stepNumber, title, body, actions, children }: PropsWithChildren<Props>) {
  const { t } = useI18n();
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.message}>
          <Image source={logo} accessibilityLabel="Dockward" style={styles.logo} />
          <Column gap="sm">
            <Text variant="label" color="accent">
              {t('firstRun.step', { number: stepNumber, total: STEP_COUNT })}
            </Text>
            <Text variant="display" role="heading">
              {title}
            </Text>
            <Text color="muted">{body}</Text>
          </Column>
          {children}
        </View>
        <Column gap="sm">{actions}</Column>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, alignSelf: 'center', width: '100%', maxWidth: 520, gap: spacing.xl, padding: spacing.xl },
  message: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
  logo: { width: 80, height: 80, borderRadius: radius.card },
}));
