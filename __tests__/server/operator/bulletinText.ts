import { RouteId } from '@dockward/core';

import { parseEffects } from '../../../server/operator/ferries/effects';
import { pacificIso } from '../../../server/pacific';

export const TUESDAY_NOON = '2027-01-12T12:00:00-08:00';

export const parseText = (text, { routeIds = RouteId.options, publishedAt = TUESDAY_NOON } = {}) =>
  parseEffects(text, { routeIds, isSingleRoute: true, publishedAt: new Date(publishedAt) });

export const formatSailingEffect = ({ kind, departTerminalId, arriveTerminalId, scheduledDepart }) =>
  `${kind} ${departTerminalId}>${arriveTerminalId ?? '*'} ${pacificIso(scheduledDepart).slice(5, 16)}`;
