import { parseSailingId } from '@dockward/core';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useI18n } from '../../hooks/useI18n';
import { Button } from '../../ui/Button';

export function NextSailingButton({ sailingId }: { sailingId: string }) {
  const { t, formatTime } = useI18n();
  const { openSailingDetail } = useAppNavigation();
  const sailing = parseSailingId(sailingId);
  if (!sailing) return null;
  const label = t('fleet.card.nextSailing', {
    time: formatTime(sailing.scheduledDepart),
    terminal: sailing.direction.from.shortName,
  });
  return <Button label={label} onPress={() => openSailingDetail(sailingId)} />;
}
