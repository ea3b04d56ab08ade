import { clockFace, minutesBetween, terminalById, wallClock } from '@dockward/core';
import { millisecondsInHour } from 'date-fns/constants';

import { ALWAYS_LATE_MIN, ALWAYS_LATE_VESSEL, type Leg } from './legs';
import { TERMINAL } from './rotations';
import { pacificOffset, serviceDate, serviceDayStart } from '../../../../server/pacific';
import type { Notice } from '../world';

/** How long a cancellation stays listed after its last sailing. */
const RETENTION_MIN = 120;

const DAY_FORMAT = new Intl.DateTimeFormat('en-US', {
  timeZone: 'UTC',
  weekday: 'long',
  month: 'long',
  day: 'numeric',
});

const PERMANENT_BULLETINS: Omit<Notice, 'at'>[] = [
  {
    id: 1,
    routes: ['sea-br'],
    title: 'Sea/Brem - One elevator on the Chimacum is out of service',
    text: '<p>If you need an elevator, tell the ticket seller, and the crew will park you beside the one that works.</p>',
  },
  {
    id: 2,
    routes: ['ed-king'],
    title: 'Edm/King - Paving on SR 104 may slow the way to the Kingston terminal',
    text: '<p>One lane is closed on weekdays. Delays of up to 10 minutes are possible.</p><p>Sailings are not affected.</p>',
  },
];

function formatSailing({ at, from, to }: Leg): string {
  const { digits, period } = clockFace(at, pacificOffset(at), true);
  return `${digits} ${period === 'AM' ? 'a.m.' : 'p.m.'} ${terminalById(from).shortName} to ${terminalById(to).shortName}`;
}

function createCancellation(outbound: Leg, inbound: Leg, publishedAt: Date): Notice {
  const day = DAY_FORMAT.format(wallClock(outbound.at, pacificOffset(outbound.at)));
  return {
    id: Math.floor(outbound.at.getTime() / millisecondsInHour),
    routes: ['f-v-s'],
    title: `Faunt/Va/SW - One #${outbound.position} ${outbound.vessel} round trip cancelled`,
    text: `<p>The crew is one short, so these sailings are cancelled on ${day}:</p>
      <ul><li>${formatSailing(outbound)}</li><li>${formatSailing(inbound)}</li></ul>`,
    at: publishedAt,
  };
}

/** Each cancelled round trip is announced when the previous one is due, so one is always in the future. */
function listCancellations(legs: Leg[], now: Date): Notice[] {
  return legs
    .filter(({ cancelled }) => cancelled)
    .flatMap((outbound, index, cancelledLegs) => {
      const [previousOutbound, inbound] = [cancelledLegs[index - 2], cancelledLegs[index + 1]];
      if (outbound.from !== TERMINAL.fauntleroy || !previousOutbound || !inbound) return [];
      const isListed = previousOutbound.at <= now && minutesBetween(inbound.at, now) < RETENTION_MIN;
      return isListed ? createCancellation(outbound, inbound, previousOutbound.at) : [];
    });
}

/** Republished every hour under the same id, as the operator does. */
function createDelayBulletin(now: Date): Notice {
  return {
    id: 3,
    routes: ['ed-king'],
    title: `Edm/King - ${ALWAYS_LATE_VESSEL} running ${ALWAYS_LATE_MIN}-${ALWAYS_LATE_MIN + 5} minutes behind schedule`,
    text: '<p>Loading is slow because one ramp is under repair.</p>',
    at: new Date(now.getTime() - (now.getTime() % millisecondsInHour)),
  };
}

/** The rows of the alerts feed at `now`. `legs` are sorted by scheduled time. */
export function listBulletins(legs: Leg[], now: Date): Notice[] {
  const dayStart = serviceDayStart(serviceDate(now));
  return [
    createDelayBulletin(now),
    ...listCancellations(legs, now),
    ...PERMANENT_BULLETINS.map((bulletin) => ({ ...bulletin, at: dayStart })),
  ];
}
