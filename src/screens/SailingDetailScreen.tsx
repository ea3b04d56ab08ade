import { parseSailingId, type Sailing } from '@dockward/core';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import { SailingDetail } from '../features/detail/SailingDetail';
import { describeDirection, formatDirection } from '../features/sailings/sailingText';
import { useI18n } from '../hooks/useI18n';
import { useRefetchTravel } from '../hooks/useRefetchTravel';
import { type Schedule, useSailing } from '../hooks/useSchedule';
import type { RoutesStackParams } from '../lib/screenParams';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';

function RefreshButton({ schedule, sailing }: { schedule: Schedule; sailing?: Sailing }) {
  const { t } = useI18n();
  const refetchTravel = useRefetchTravel();
  const refetchAll = () => Promise.all([schedule.refetch(), refetchTravel(sailing ? [sailing] : [])]);
  return <IconButton icon="refresh" label={t('odds.refresh')} onPress={refetchAll} />;
}

export function SailingDetailScreen({ route }: NativeStackScreenProps<RoutesStackParams, 'SailingDetail'>) {
  const i18n = useI18n();
  const { sailingId } = route.params;
  const { schedule, sailing } = useSailing(sailingId);
  const direction = parseSailingId(sailingId)?.direction;
  return (
    <Screen
      showBack
      fullWidth
      title={direction ? formatDirection(direction) : i18n.t('odds.sailing')}
      accessibilityTitle={direction && describeDirection(i18n, direction)}
      asOf={schedule.fetchedAt}
      actions={<RefreshButton schedule={schedule} sailing={sailing} />}
    >
      <SailingDetail sailingId={sailingId} schedule={schedule} />
    </Screen>
  );
}
