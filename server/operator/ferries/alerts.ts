import { RouteId } from '@dockward/core';
import { z } from 'zod';

import type { BulletinReport } from '../feeds';
import { readReply, rowsOf } from '../wire';
import { isServiceRestored, namesOtherDay, parseEffects } from './effects';
import { Id, PlainText, RealDate } from './fields';
import { isSingleRoute, routesNumbered } from './routes';

const Alerts = rowsOf(
  z
    .object({
      BulletinID: Id,
      AlertFullTitle: PlainText.catch(''),
      RouteAlertText: PlainText.catch(''),
      BulletinText: PlainText.catch(''),
      PublishDate: RealDate,
      AffectedRouteIDs: z.array(z.unknown()).catch([]),
      AllRoutesFlag: z.boolean().catch(false),
    })
    .refine((alert) => alert.AlertFullTitle || alert.RouteAlertText),
);

const squash = (text: string) => text.toLowerCase().replace(/\W/g, '');

/** The summary mostly repeats the title, but it can be the only place that names the cancelled sailings. */
function addsToTitle(summary: string, title: string): boolean {
  return !squash(summary).includes(squash(title)) || /\d/.test(squash(summary).replace(squash(title), ''));
}

export function readAlerts(body: unknown): BulletinReport[] {
  return readReply('bulletins', Alerts, body).flatMap((alert) => {
    const routeIds = alert.AllRoutesFlag ? [...RouteId.options] : routesNumbered(alert.AffectedRouteIDs);
    if (routeIds.length === 0) return [];

    const { RouteAlertText: summary, BulletinText: details, PublishDate: publishedAt } = alert;
    const title = alert.AlertFullTitle || summary;
    const includesSummary = addsToTitle(summary, title) && !squash(details).includes(squash(summary));
    const fullText = [title, summary, details].join('\n');
    return {
      id: String(alert.BulletinID),
      routeIds,
      title,
      text: includesSummary ? `${summary}\n${details}`.trim() : details,
      publishedAt,
      effects: parseEffects(fullText, {
        routeIds,
        isSingleRoute: !alert.AllRoutesFlag && isSingleRoute(alert.AffectedRouteIDs),
        publishedAt,
      }),
      restoresService: isServiceRestored(fullText, publishedAt),
      namesOtherDay: namesOtherDay(fullText, publishedAt),
    };
  });
}
