import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useI18n } from '../../hooks/useI18n';
import type { PlanResult } from '../../hooks/usePlans';
import { useIsLocating } from '../../hooks/useStartPoint';
import type { TextKey } from '../../i18n/translate';
import { ListRow } from '../../ui/ListRow';

function getMessageKey({ plan, travel, mode }: PlanResult, isLocating: boolean): TextKey {
  switch (plan.state) {
    case 'needsStart':
      return isLocating ? 'odds.locating' : 'odds.needsStart.short';
    case 'travelUnknown':
      return travel.errorCode ? `odds.travelError.${mode}` : 'odds.calculating';
    case 'noRoute':
      return 'odds.noRoute';
    default:
      return 'routes.noLikelyBoat';
  }
}

/** Says why a favourite has no likely sailing, and opens the sailing of `result`. */
export function FavoriteFallback({ result }: { result: PlanResult }) {
  const { t } = useI18n();
  const { openSailingDetail } = useAppNavigation();
  const isLocating = useIsLocating();
  return (
    <ListRow
      icon="info-outline"
      title={t(getMessageKey(result, isLocating))}
      showChevron
      onPress={() => openSailingDetail(result.sailing.id)}
    />
  );
}
