import { directionOf, filterUpcoming, type Sailing } from '@dockward/core';

import { NearTerminalBanner } from './NearTerminalBanner';
import { NextLikelyBoat } from './NextLikelyBoat';
import { SailingFacts } from './SailingFacts';
import { SailingHeading } from './SailingHeading';
import { useSavePrediction } from './useSavePrediction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useI18n } from '../../hooks/useI18n';
import { useIsFirstFrame } from '../../hooks/useIsFirstFrame';
import { useNow } from '../../hooks/useNow';
import { usePlan } from '../../hooks/usePlans';
import { getDirectionSailings, type Schedule } from '../../hooks/useSchedule';
import { useIsLocationUnavailable } from '../../hooks/useStartPoint';
import { setTravelMode } from '../../store/trip';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { PanelError } from '../../ui/PanelError';
import { ScrollContent } from '../../ui/ScrollContent';
import { Text } from '../../ui/Text';
import { TwoColumns } from '../../ui/TwoColumns';
import { TerminalCameras } from '../cameras/TerminalCameras';
import { FarSideBanner } from '../odds/FarSideBanner';
import { LeaveEarlyBanner } from '../odds/LeaveEarlyBanner';
import { OddsExplanation } from '../odds/OddsExplanation';
import { PlanCard } from '../odds/PlanCard';
import { TripReadouts } from '../odds/TripReadouts';
import { ApproximateLocationBanner } from '../places/ApproximateLocationBanner';
import { StartPointRow } from '../places/StartPointRow';
import { ArmReminder } from '../reminders/ArmReminder';
import { Bulletins } from '../sailings/Bulletins';
import { ScheduleErrors } from '../sailings/ScheduleErrors';
import { TravelModeControl } from '../sailings/TravelModeControl';
import { ConnectionCard } from '../transit/ConnectionCard';
import { TransitCoverageBanner } from '../transit/TransitCoverageBanner';

const UNREACHABLE_STATES = ['cancelled', 'departed', 'noCars', 'noConnection'];

interface Props {
  sailing: Sailing;
  /** The service date of `sailing`. */
  date: string;
  schedule: Schedule;
  /** Set when rendered beside the sailing list, which already has the mode control, bulletins and warnings. */
  isPane?: boolean;
}

export function SailingPlan({ sailing, date, schedule, isPane }: Props) {
  const { t } = useI18n();
  const { openMap } = useAppNavigation();
  const now = useNow();
  const result = usePlan(sailing, schedule, now);
  const isLocationUnavailable = useIsLocationUnavailable();
  useSavePrediction(result);
  const isFirstFrame = useIsFirstFrame();

  const { plan, mode, travel } = result;
  const direction = directionOf(sailing);
  const upcoming = filterUpcoming(getDirectionSailings(schedule, direction), now);
  const isBoardable = plan.state !== 'departed' && plan.state !== 'cancelled';
  const needsAlternative = plan.state === 'planned' ? plan.band !== 'likely' : UNREACHABLE_STATES.includes(plan.state);

  const summary = (
    <>
      <SailingHeading sailing={sailing} date={date} now={now} />
      <PlanCard result={result} now={now} />
      {plan.state === 'planned' && <LeaveEarlyBanner sailing={sailing} plan={plan} now={now} />}
      {isBoardable && plan.state !== 'noCars' && <TripReadouts result={result} now={now} />}
      <ArmReminder sailing={sailing} plan={plan} />
    </>
  );

  const tripOptions = (
    <>
      {upcoming[0] === sailing && <NearTerminalBanner terminal={direction.from} />}
      {!isPane && <FarSideBanner travel={travel.data} direction={direction} />}
      {!isPane && <ApproximateLocationBanner />}
      {!isPane && <TransitCoverageBanner travel={travel.data} />}
      {upcoming.at(-1) === sailing && (
        <Banner tone="warning" icon="bedtime" title={t('odds.lastBoat.title')} body={t('odds.lastBoat.body')} />
      )}
      {needsAlternative && <NextLikelyBoat sailing={sailing} date={date} schedule={schedule} now={now} />}
      {plan.state === 'planned' && plan.connection && (
        <ConnectionCard sailingId={sailing.id} connection={plan.connection} />
      )}
      {!isPane && <ScheduleErrors schedule={schedule} />}
      {plan.state !== 'travelUnknown' && <PanelError title={t(`odds.travelError.${mode}`)} feed={travel} />}
      {isBoardable && !(isPane && isLocationUnavailable) && <StartPointRow />}
      {isBoardable && !isPane && <TravelModeControl value={mode} onChange={setTravelMode} />}
    </>
  );

  const details = (
    <>
      {isBoardable && <SailingFacts sailing={sailing} date={date} mode={mode} now={now} />}
      {!isPane && <Bulletins bulletins={schedule.data?.bulletins} now={now} />}
      <OddsExplanation result={result} schedule={schedule} now={now} />
      <TerminalCameras terminalId={sailing.departTerminalId} />
      <Button
        variant="secondary"
        icon="map"
        label={t('odds.viewOnMap')}
        onPress={() => openMap(sailing.vesselId ?? undefined)}
      />
      <Text variant="caption" color="muted" centered>
        {t('odds.footer')}
      </Text>
    </>
  );

  return (
    <ScrollContent onRefresh={() => Promise.all([schedule.refetch(), travel.refetch()])}>
      <TwoColumns
        first={
          <>
            {summary}
            {!isFirstFrame && tripOptions}
          </>
        }
        second={!isFirstFrame && details}
        stacked={isPane}
      />
    </ScrollContent>
  );
}
