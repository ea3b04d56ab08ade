import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useI18n } from '../../hooks/useI18n';
import type { PlanResult } from '../../hooks/usePlans';
import { useIsLocating } from '../../hooks/useStartPoint';
import type { TextKey } from '../../i18n/translate';
import { spacing } from '../../theme/tokens';
import { ListRow } from '../../ui/ListRow';
import { PanelError } from '../../ui/PanelError';

function getMessageKey({ plan }: PlanResult, isLocating: boolean): TextKey {
  switch (plan.state) {
    case 'needsStart':
      return isLocating ? 'odds.locating' : 'odds.needsStart.short';
    case 'travelUnknown':
      return 'odds.calculating';
    case 'noRoute':
      return 'odds.noRoute';
    default:
      return 'routes.noLikelyBoat';
  }
}

/** Says why a favourite has no likely sailing, and opens the sailing of `result` or retries its travel request. */
export function FavoriteFallback({ result, warning }: { result: PlanResult; warning?: string }) {
  const { t } = useI18n();
  const { openSailingDetail } = useAppNavigation();
  const isLocating = useIsLocating();
  if (result.plan.state === 'travelUnknown' && result.travel.errorCode) {
    return (
      <View style={styles.error}>
        <PanelError title={t(`odds.travelError.${result.mode}`)} feed={result.travel} />
      </View>
    );
  }
  return (
    <ListRow
      icon="info-outline"
      title={t(getMessageKey(result, isLocating))}
      detail={warning}
      showChevron
      onPress={() => openSailingDetail(result.sailing.id)}
    />
  );
}

const styles = StyleSheet.create({ error: { padding: spacing.sm } });
