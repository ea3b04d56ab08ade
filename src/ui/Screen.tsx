import type { Instant } from '@dockward/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { OfflineBanner } from './OfflineBanner';
import { Row } from './Row';
import { Text } from './Text';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useI18n } from '../hooks/useI18n';
import { createThemedStyles } from '../theme/theme';
import { MAX_CONTENT_WIDTH, spacing } from '../theme/tokens';

interface Props {
  title: string;
  /** Overrides `title` for screen readers. */
  accessibilityTitle?: string;
  /** Shows a back button and a smaller title. */
  showBack?: boolean;
  /** Icon buttons rendered after the title. */
  actions?: ReactNode;
  /** Disables the `MAX_CONTENT_WIDTH` limit. */
  fullWidth?: boolean;
  /** Fetch time of the screen's data, shown in the offline banner. */
  asOf?: Instant;
}

/** Screen layout: safe-area insets, offline banner and header. `children` is a `ScrollContent` or a list. */
export function Screen({
  title,
  accessibilityTitle,
  showBack,
  actions,
  fullWidth,
  asOf,
  children,
}: PropsWithChildren<Props>) {
  const { t } = useI18n();
  const { goBack } = useAppNavigation();
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <OfflineBanner asOf={asOf} />
      <View style={[styles.body, !fullWidth && styles.column]}>
        <Row style={[styles.header, !showBack && styles.largeHeader]}>
          {showBack && <IconButton icon="arrow-back" label={t('common.back')} onPress={goBack} />}
          <Text
            variant={showBack ? 'title' : 'display'}
            role="heading"
            aria-label={accessibilityTitle}
            style={styles.title}
          >
            {title}
          </Text>
          {actions}
        </Row>
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1, width: '100%' },
  column: { maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  header: { minHeight: 52, paddingHorizontal: spacing.xs, columnGap: 0 },
  largeHeader: { minHeight: 64, paddingLeft: spacing.lg, paddingTop: spacing.sm },
  title: { flex: 1 },
}));
