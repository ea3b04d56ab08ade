import { parseSailingId } from '@dockward/core';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import { SailingDetail } from '../features/detail/SailingDetail';
import { TransitPlan } from '../features/transit/TransitPlan';
import { useI18n } from '../hooks/useI18n';
import { useSailing } from '../hooks/useSchedule';
import type { RoutesStackParams } from '../lib/screenParams';
import { Screen } from '../ui/Screen';

export function TransitLegScreen({ route }: NativeStackScreenProps<RoutesStackParams, 'TransitLeg'>) {
  const { t } = useI18n();
  const { sailingId } = route.params;
  const { schedule, sailing } = useSailing(sailingId);
  const terminal = parseSailingId(sailingId)?.direction.from.shortName;
  return (
    <Screen
      showBack
      title={terminal ? t('transit.title', { terminal }) : t('sailings.mode.transit')}
      asOf={schedule.fetchedAt}
    >
      {schedule.data && sailing ? (
        <TransitPlan sailing={sailing} date={schedule.data.date} schedule={schedule} />
      ) : (
        // Without a sailing, this renders the loading, error or not-found state.
        <SailingDetail sailingId={sailingId} schedule={schedule} />
      )}
    </Screen>
  );
}
