import { directionOf, landfall, type Planned, type Sailing } from '@dockward/core';

import { useI18n } from '../../hooks/useI18n';
import type { I18n } from '../../i18n/i18n';
import { useServices } from '../../services/services';
import { showToast } from '../../store/toast';
import { ListRow } from '../../ui/ListRow';

function formatShareText({ t, formatTime, formatDate }: I18n, sailing: Sailing, plan: Planned): string {
  const { from, to } = directionOf(sailing);
  const calendarDate = sailing.scheduledDepart.slice(0, 10);
  const lines = [
    t('odds.share.boat', {
      time: formatTime(sailing.scheduledDepart),
      from: from.name,
      to: to.name,
      date: formatDate(calendarDate),
    }),
    sailing.delay && t('sailings.late', { minutes: sailing.delay.minutes }),
    t('odds.leaveByTime', { time: formatTime(plan.leaveBy) }),
    plan.leaveEarly && t('odds.leaveEarly.at', { time: formatTime(plan.leaveEarly.at) }),
    t('odds.arrives', { terminal: to.name, time: formatTime(landfall(sailing)) }),
    t('odds.share.footer'),
  ];
  return lines.filter(Boolean).join('\n');
}

export function SharePlanRow({ sailing, plan }: { sailing: Sailing; plan: Planned }) {
  const i18n = useI18n();
  const { shareText } = useServices();

  function handlePress() {
    shareText(formatShareText(i18n, sailing, plan)).catch(() =>
      showToast({ key: 'odds.share.failed', tone: 'danger' }),
    );
  }

  return <ListRow icon="ios-share" title={i18n.t('odds.share.action')} onPress={handlePress} />;
}
