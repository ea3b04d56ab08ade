import { View } from 'react-native';

import { useI18n } from '../hooks/useI18n';
import { createThemedStyles } from '../theme/theme';
import { spacing } from '../theme/tokens';
import { Text } from '../ui/Text';

export function ChartAttribution() {
  const { t } = useI18n();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <Text color="muted" centered maxFontSizeMultiplier={1.5} style={styles.text}>
        {t('fleet.chart.attribution')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { backgroundColor: colors.background, paddingHorizontal: spacing.xs, paddingVertical: 2 },
  text: { fontSize: 10, lineHeight: 14 },
}));
