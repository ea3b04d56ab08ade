import { ScrollView } from 'react-native';

import { useI18n } from '../hooks/useI18n';
import { createThemedStyles } from '../theme/theme';
import { spacing } from '../theme/tokens';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function CrashScreen({ onRecover }: { onRecover(): void }) {
  const { t } = useI18n();
  return (
    <ScrollView contentContainerStyle={useStyles().screen}>
      <EmptyState icon="support" tone="danger" title={t('common.crashed.title')} body={t('common.crashed.body')}>
        <Button label={t('common.crashed.action')} onPress={onRecover} />
      </EmptyState>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl, backgroundColor: colors.background },
}));
