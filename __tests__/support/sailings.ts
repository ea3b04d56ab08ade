import { press } from './app';
import { createFixtureFeeds } from '../../dev/fixtures/feeds';

export const FAVORITE_STATE = { favorites: { favorites: [{ routeId: 'sea-bi', direction: '7-3' }] } };

/** Returns a `getSailings` override that serves `sailings` for their route and date, with `fields` merged into the reply. */
export function createSailingsFeed(sailings, fields = {}) {
  return {
    async getSailings(query) {
      const reply = await createFixtureFeeds().getSailings(query);
      const matching = sailings.filter(({ id, routeId }) => routeId === query.route && id.startsWith(query.date));
      return { ...reply, sailings: matching, ...fields };
    },
  };
}

/** `time` is the scheduled time without its period, for example "1:00". */
export async function openSailingDetail(direction, time) {
  await press(new RegExp(`^${direction},`));
  await press(new RegExp(`^${time}\\s`));
}
