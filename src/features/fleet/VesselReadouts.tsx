import { isStale, minutesBetween, type Vessel } from '@dockward/core';
import { useWindowDimensions } from 'react-native';

import { getEta, isLate, isTracked } from './vesselState';
import { useI18n } from '../../hooks/useI18n';
import { Readout } from '../../ui/Readout';
import { ReadoutRow } from '../../ui/ReadoutRow';

const NO_VALUE = '—';

/** A narrower window fits two readouts: speed, and the departure at the dock or the ETA under way. */
const MIN_WIDTH_FOR_ALL = 360;

/** Speed, departure and ETA. A value that is not current is left blank. */
export function VesselReadouts({ vessel, now }: { vessel: Vessel; now: Date }) {
  const { t, formatTime, formatDuration } = useI18n();
  const hasRoomForAll = useWindowDimensions().width >= MIN_WIDTH_FOR_ALL;
  const eta = getEta(vessel, now);
  const scheduledDepart = isTracked(vessel, now) ? vessel.scheduledDepart : null;
  const leftDock = isTracked(vessel, now) && !vessel.atDock ? vessel.leftDock : null;
  const departure = leftDock ?? scheduledDepart;

  function formatCountdown(arrival: string): string {
    const minutes = Math.round(minutesBetween(now, arrival));
    return minutes < 1 ? t('fleet.card.arriving') : t('fleet.card.arrivesIn', { duration: formatDuration(minutes) });
  }

  return (
    <ReadoutRow>
      <Readout
        label={t('fleet.card.speed')}
        value={isStale(vessel.updatedAt, now) ? NO_VALUE : vessel.speedKn.toFixed(1)}
        detail={t('fleet.card.knots')}
      />
      {(hasRoomForAll || vessel.atDock) && (
        <Readout
          label={t('fleet.card.departure')}
          value={departure ? formatTime(departure) : NO_VALUE}
          detail={departure ? t(leftDock ? 'fleet.card.leftDock' : 'fleet.card.scheduled') : undefined}
        />
      )}
      {(hasRoomForAll || !vessel.atDock) && (
        <Readout
          label={t('fleet.card.eta')}
          value={eta ? formatTime(eta) : NO_VALUE}
          detail={eta ? formatCountdown(eta) : undefined}
          color={eta && isLate(vessel, now) ? 'warning' : undefined}
        />
      )}
    </ReadoutRow>
  );
}
