import type { Instant } from '@dockward/core';
import { View } from 'react-native';

import { InlineNote } from './InlineNote';
import { useI18n } from '../hooks/useI18n';
import { useConnectionStore } from '../store/connection';
import { createThemedStyles } from '../theme/theme';
import { spacing } from '../theme/tokens';

/** Renders nothing while online. `asOf` defaults to the time of the last API response. */
export function OfflineBanner({ asOf }: { asOf?: Instant }) {
  const { t, formatTime } = useI18n();
  const styles = useStyles();
  const { isOnline, lastResponseAt } = useConnectionStore();
  if (isOnline) return null;

  const dataTime = asOf ?? (lastResponseAt === null ? null : new Date(lastResponseAt));
  const label = dataTime ? t('common.offline', { time: formatTime(dataTime) }) : t('common.offlineNoData');
  return (
    <View aria-live="polite" style={styles.banner}>
      <InlineNote tone="warning" icon="cloud-off" label={label} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    alignItems: 'center',
    backgroundColor: colors.warningSoft,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
}));
