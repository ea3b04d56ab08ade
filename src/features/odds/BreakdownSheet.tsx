import {
  boothArrival,
  cutoffMin,
  fillPerTenMinutes,
  type Instant,
  minutesBetween,
  type Planned,
  spacesAt,
  terminalById,
} from '@dockward/core';

import { BreakdownLine } from './BreakdownLine';
import { useI18n } from '../../hooks/useI18n';
import type { PlanResult } from '../../hooks/usePlans';
import type { Schedule } from '../../hooks/useSchedule';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

interface Props {
  result: PlanResult;
  plan: Planned;
  schedule: Schedule;
  now: Date;
  onClose(): void;
}

/** "How we got this": the leave-by arithmetic, the two odds terms and the age of each source. */
export function BreakdownSheet({ result: { sailing, mode, travel }, plan, schedule, now, onClose }: Props) {
  const { t, formatTime, formatDuration, formatAge } = useI18n();
  const sources = schedule.data?.sources;
  const hasPostedWait =
    mode === 'drive' && sailing.vehicleCutoffMin > terminalById(sailing.departTerminalId).vehicleCutoffMin;
  const marginMin = Math.max(0, Math.round(minutesBetween(plan.leaveBy, plan.deadline)) - plan.travelMin);
  const slackMin = Math.floor(minutesBetween(now, plan.deadline)) - plan.travelMin;
  const formatSourceAge = (time?: Instant | null) => (time ? formatAge(time, now) : t('odds.breakdown.noData'));

  function explainSpace(): string {
    if (!plan.deck) return t(mode === 'drive' ? 'odds.breakdown.spaceUnknown' : 'odds.breakdown.spaceWalkOn');
    const projected = Math.round(spacesAt(plan.deck, boothArrival(plan, now)));
    return t(projected > 0 ? 'odds.breakdown.spaceLeft' : 'odds.breakdown.spaceGone', {
      spaces: plan.deck.spacesLeft,
      rate: fillPerTenMinutes(plan.deck.rate ?? 0),
      projected,
    });
  }

  return (
    <Sheet title={t('odds.breakdown.title')} onClose={onClose}>
      <Card>
        <BreakdownLine total label={t('odds.breakdown.scheduled')} value={formatTime(sailing.scheduledDepart)} />
        {sailing.delay && (
          <BreakdownLine
            label={t(`odds.breakdown.delay.${sailing.delay.source}`)}
            value={`+${formatDuration(sailing.delay.minutes)}`}
          />
        )}
        <BreakdownLine
          label={t(`odds.breakdown.cutoff.${hasPostedWait ? 'wait' : mode}`)}
          value={`−${formatDuration(cutoffMin(sailing, mode))}`}
        />
        <Divider />
        <BreakdownLine total label={t('odds.breakdown.deadline')} value={formatTime(plan.deadline)} />
        <BreakdownLine label={t(`odds.breakdown.travel.${mode}`)} value={`−${formatDuration(plan.travelMin)}`} />
        <BreakdownLine label={t(`odds.breakdown.margin.${mode}`)} value={`−${formatDuration(marginMin)}`} />
        <Divider />
        <BreakdownLine total label={t('odds.leaveBy')} value={formatTime(plan.leaveBy)} />
      </Card>
      <Section title={t('odds.breakdown.why', { percent: plan.percent })}>
        <Card>
          <Text>
            {t(slackMin >= 0 ? 'odds.breakdown.timeSpare' : 'odds.breakdown.timeShort', {
              duration: formatDuration(Math.abs(slackMin)),
            })}
          </Text>
          <Text>{explainSpace()}</Text>
        </Card>
      </Section>
      <Section title={t('odds.breakdown.sources')}>
        <Card>
          <BreakdownLine label={t(`odds.breakdown.source.${mode}`)} value={formatSourceAge(travel.fetchedAt)} />
          {mode === 'drive' && (
            <BreakdownLine label={t('odds.breakdown.source.space')} value={formatSourceAge(sailing.spacesUpdatedAt)} />
          )}
          <BreakdownLine
            label={t('odds.breakdown.source.vessels')}
            value={formatSourceAge(sources?.vessels.fetchedAt)}
          />
          <BreakdownLine
            label={t('odds.breakdown.source.bulletins')}
            value={formatSourceAge(sources?.bulletins.fetchedAt)}
          />
          <BreakdownLine
            label={t('odds.breakdown.source.timetable')}
            value={formatSourceAge(sources?.timetable.fetchedAt)}
          />
        </Card>
      </Section>
    </Sheet>
  );
}
