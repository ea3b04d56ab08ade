import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useI18n } from '../../hooks/useI18n';
import { createThemedStyles } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';

/** A shorter swipe springs back. In points. */
const DELETE_THRESHOLD = 120;

interface Props {
  onDelete(): void;
  /** Presses must be ignored while `isSwiping`, because the release that ends a swipe can also count as one. */
  children(isSwiping: boolean): ReactNode;
}

export function SwipeToDelete({ onDelete, children }: Props) {
  const { t } = useI18n();
  const styles = useStyles();
  const [isSwiping, setIsSwiping] = useState(false);
  return (
    <ReanimatedSwipeable
      rightThreshold={DELETE_THRESHOLD}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={onDelete}
      renderRightActions={() => (
        <View aria-hidden style={styles.action}>
          <Icon name="delete-outline" color="onSolid" />
          <Text variant="strong" color="onSolid">
            {t('common.delete')}
          </Text>
        </View>
      )}
    >
      {children(isSwiping)}
    </ReanimatedSwipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  action: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radius.card,
    backgroundColor: colors.danger,
  },
}));
