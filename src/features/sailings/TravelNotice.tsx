import { directionOf, type Sailing } from '@dockward/core';
import { useState } from 'react';

import { useI18n } from '../../hooks/useI18n';
import { usePlan } from '../../hooks/usePlans';
import type { Schedule } from '../../hooks/useSchedule';
import { useIsLocating, useIsLocationUnavailable } from '../../hooks/useStartPoint';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { PanelError } from '../../ui/PanelError';
import { FarSideBanner } from '../odds/FarSideBanner';
import { ApproximateLocationBanner } from '../places/ApproximateLocationBanner';
import { StartPointSheet } from '../places/StartPointSheet';
import { UnavailableLocationBanner } from '../places/UnavailableLocationBanner';
import { TransitCoverageBanner } from '../transit/TransitCoverageBanner';

/** Explains, above the list, why the rows have no odds or doubtful ones. `sailing` is the next upcoming sailing. */
export function TravelNotice({ sailing, schedule, now }: { sailing: Sailing; schedule: Schedule; now: Date }) {
  const { t } = useI18n();
  const { plan, travel, mode } = usePlan(sailing, schedule, now);
  const isLocating = useIsLocating();
  const isLocationUnavailable = useIsLocationUnavailable();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = () => setIsSheetOpen(true);
  return (
    <>
      {isLocationUnavailable && <UnavailableLocationBanner onChangeStart={openSheet} />}
      {plan.state === 'needsStart' && !isLocating && !isLocationUnavailable && (
        <Banner
          tone="accent"
          icon="add-location-alt"
          title={t('odds.needsStart.short')}
          action={<Button variant="secondary" label={t('odds.needsStart.title')} onPress={openSheet} />}
        />
      )}
      {plan.state === 'noRoute' && (
        <Banner
          tone="warning"
          icon="wrong-location"
          title={t('odds.noRoute')}
          body={t(`common.errors.${plan.code}`)}
          action={<Button variant="secondary" label={t('odds.changeStart')} onPress={openSheet} />}
        />
      )}
      <ApproximateLocationBanner />
      <FarSideBanner travel={travel.data} direction={directionOf(sailing)} />
      <TransitCoverageBanner travel={travel.data} onChangeStart={openSheet} />
      {!schedule.errorCode && <PanelError title={t(`odds.travelError.${mode}`)} feed={travel} />}
      {isSheetOpen && <StartPointSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
