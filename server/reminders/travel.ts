import { collectTransitOptions, type Point, Refusal, type Sailing, type Travel } from '@dockward/core';
import { max } from 'date-fns/max';

import type { ReminderSettings, ReminderSources } from './records';
import { serviceDate, serviceDayStart } from '../pacific';

export const LOOKUP_TIMEOUT_MS = 5_000;

type TravelInputs = Pick<ReminderSettings, 'mode' | 'origin' | 'transitOption'>;

/** Equal for two reminders of one sailing exactly when the same lookup serves both. */
export function getTravelKey({ mode, origin, transitOption }: TravelInputs): string {
  return `${mode}|${origin?.lat},${origin?.lon}|${transitOption?.id}`;
}

/** Makes the lookup that the app makes for `sailing`. Rejects with a `Refusal` when there is no route or no data. */
export async function fetchTravel(
  { driveTimes, transit }: ReminderSources,
  sailing: Sailing,
  { mode, origin, transitOption }: TravelInputs & { origin: Point },
  now: Date,
): Promise<Travel> {
  if (mode === 'transit') {
    const { options, expired, realtimeOutage } = await collectTransitOptions(sailing, (arriveBy) =>
      transit.findOptions(origin, sailing.departTerminalId, arriveBy, now),
    );
    if (options.length === 0 && expired.length > 0) {
      throw new Refusal('timetable_expired', `The timetable has expired for: ${expired.join(', ')}.`);
    }
    return { kind: 'transit', options, chosen: transitOption, realtimeOutage };
  }
  const outlookStart = max([now, serviceDayStart(serviceDate(sailing.scheduledDepart))]);
  return { kind: 'drive', drive: await driveTimes.getDriveTime(origin, sailing.departTerminalId, outlookStart, now) };
}
