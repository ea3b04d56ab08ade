import { routeById, type Vessel } from '@dockward/core';

import type { RouteFilter, VesselGroupId } from './routeFilter';
import { getEta, getVesselStatus, isLate } from './vesselState';
import type { I18n } from '../../i18n/i18n';

export function formatGroupName(id: RouteFilter | VesselGroupId, { t }: I18n): string {
  return id === 'all' || id === 'other' || id === 'outOfService' ? t(`fleet.groups.${id}`) : routeById(id).name;
}

/** The route's name, or the two terminals on a route that Dockward does not cover. */
export function formatRouteName(vessel: Vessel, { t }: I18n): string {
  const { inService, routeId, departingTerminalName, arrivingTerminalName } = vessel;
  if (!inService) return t('fleet.noRoute');
  if (routeId) return routeById(routeId).name;
  return departingTerminalName && arrivingTerminalName
    ? `${departingTerminalName} – ${arrivingTerminalName}`
    : t('fleet.otherRoute');
}

/** "Late by 7 min", or undefined when the vessel is not late. */
export function formatLateness(vessel: Vessel, now: Date, { t }: I18n): string | undefined {
  return isLate(vessel, now) ? t('fleet.lateBy', { minutes: vessel.lateMin }) : undefined;
}

/** What the vessel is doing, for example "To Bainbridge Island, arrives 4:35 PM". */
export function formatActivity(vessel: Vessel, now: Date, { t, formatTime, formatAge }: I18n): string {
  const { departingTerminalName, arrivingTerminalName } = vessel;
  const status = getVesselStatus(vessel, now);
  if (status === 'stale') return t('fleet.activity.lastSeen', { age: formatAge(vessel.updatedAt, now) });
  if (status === 'docked' && departingTerminalName)
    return t('fleet.activity.dockedAt', { terminal: departingTerminalName });
  if (status === 'underway' && arrivingTerminalName) {
    const eta = getEta(vessel, now);
    return eta
      ? t('fleet.activity.arrivingAt', { terminal: arrivingTerminalName, time: formatTime(eta) })
      : t('fleet.activity.boundFor', { terminal: arrivingTerminalName });
  }
  return t(`fleet.status.${status}`);
}
