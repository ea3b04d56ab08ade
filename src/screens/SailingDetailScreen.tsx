import { parseSailingId } from '@dockward/core';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import { SailingDetail } from '../features/detail/SailingDetail';
import { describeDirection, formatDirection } from '../features/sailings/sailingText';
import { useI18n } from '../hooks/useI18n';
import { useSailing } from '../hooks/useSchedule';
import type { RoutesStackParams } from '../lib/screenParams';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';

export function SailingDetailScreen({ route }: NativeStackScreenProps<RoutesStackParams, 'SailingDetail'>) {
  const i18n = useI18n();
  const { sailingId } = route.params;
  const { schedule } = useSailing(sailingId);
  const direction = parseSailingId(sailingId)?.direction;
  return (
    <Screen
      showBack
      fullWidth
      title={direction ? formatDirection(direction) : i18n.t('odds.sailing')}
      accessibilityTitle={direction && describeDirection(i18n, direction)}
      asOf={schedule.fetchedAt}
      actions={<IconButton icon="refresh" label={i18n.t('odds.refresh')} onPress={schedule.refetch} />}
    >
      <SailingDetail sailingId={sailingId} schedule={schedule} />
    </Screen>
  );
}
