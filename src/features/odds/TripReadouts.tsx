import { deckOf, fillPerTenMinutes, isStale, type Plan } from '@dockward/core';

import { useI18n } from '../../hooks/useI18n';
import type { PlanResult } from '../../hooks/usePlans';
import type { TextKey } from '../../i18n/translate';
import { Readout } from '../../ui/Readout';
import { ReadoutRow } from '../../ui/ReadoutRow';

const NO_VALUE = '—';

function getTravelSourceKey(plan: Plan, isTravelStale: boolean): TextKey {
  if (plan.state !== 'planned') return 'odds.readout.unknown';
  if (plan.connection) return 'odds.readout.doorToDock';
  return plan.traffic && !isTravelStale ? `odds.readout.${plan.traffic}` : 'odds.readout.lastKnown';
}

/** Travel time, spaces, fill rate and delay. Spaces and fill rate are omitted in transit mode. */
export function TripReadouts({ result: { sailing, plan, mode, travel }, now }: { result: PlanResult; now: Date }) {
  const { t, formatDuration, formatAge } = useI18n();
  const count = deckOf(sailing);
  const { delay } = sailing;

  function formatSpacesValue(): string {
    if (!count) return NO_VALUE;
    return count.spacesLeft > 0 ? String(count.spacesLeft) : t('sailings.full');
  }

  function formatSpacesDetail(): string {
    if (!count) return t('odds.readout.noCount');
    return isStale(count.countedAt, now)
      ? formatAge(count.countedAt, now)
      : t('odds.readout.ofTotal', { total: sailing.driveUpSpacesTotal });
  }

  return (
    <ReadoutRow>
      <Readout
        label={t(`sailings.mode.${mode}`)}
        value={plan.state === 'planned' ? formatDuration(plan.travelMin) : NO_VALUE}
        detail={t(getTravelSourceKey(plan, !travel.fetchedAt || isStale(travel.fetchedAt, now)))}
      />
      {mode === 'drive' && (
        <>
          <Readout
            label={t('odds.readout.spaces')}
            value={formatSpacesValue()}
            detail={formatSpacesDetail()}
            color={count?.spacesLeft === 0 ? 'danger' : 'text'}
          />
          <Readout
            label={t('odds.readout.fill')}
            value={count && count.rate !== null ? String(fillPerTenMinutes(count.rate)) : NO_VALUE}
            detail={t('odds.readout.perTen')}
          />
        </>
      )}
      <Readout
        label={t('odds.readout.delay')}
        value={t('common.minutes', { minutes: delay?.minutes ?? 0 })}
        detail={t(`odds.readout.${delay?.source ?? 'noDelay'}`)}
        color={delay ? 'warning' : 'text'}
      />
    </ReadoutRow>
  );
}
