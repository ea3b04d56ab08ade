import { View } from 'react-native';

import { useI18n } from '../../hooks/useI18n';
import { createThemedStyles } from '../../theme/theme';
import { radius } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

interface Props {
  from: string;
  to: string;
  /** From 0 to 1. */
  progress: number;
}

/** The two terminals of a crossing, joined by an arrow that fills as the vessel advances. */
export function CrossingProgress({ from, to, progress }: Props) {
  const { t } = useI18n();
  const styles = useStyles();
  return (
    <Row wrap accessible role="group" aria-label={t('common.fromTo', { from, to })}>
      <Text variant="captionStrong">{from}</Text>
      <View style={styles.arrow}>
        <View style={styles.track}>
          <View style={[styles.elapsed, { width: `${progress * 100}%` }]} />
        </View>
        <Icon name="play-arrow" size={16} color="accent" />
      </View>
      <Text variant="captionStrong">{to}</Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  arrow: { flexDirection: 'row', alignItems: 'center', flexGrow: 1, minWidth: 40 },
  track: { flex: 1, height: 5, borderRadius: radius.pill, backgroundColor: colors.mutedSoft, overflow: 'hidden' },
  elapsed: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.accent },
}));
