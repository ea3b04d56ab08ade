import { test as base, expect } from '@playwright/test';

import { startBrowserSession } from '../../dev/server/browserSession';

export { expect };

export const test = base.extend({
  /** `startApp(options)` calls `startBrowserSession`. An uncaught page error fails the test. */
  async startApp({ page }, provideFixture) {
    const sessions = [];
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));

    await provideFixture(async (options) => {
      const session = await startBrowserSession(page, options);
      sessions.push(session);
      return session;
    });

    // A route handler that is still fetching would fail the test when its server closes.
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    for (const { server } of sessions) {
      const closing = server.close();
      const timer = setInterval(() => server.api.server.closeAllConnections(), 50);
      await closing;
      clearInterval(timer);
    }
    expect(pageErrors).toEqual([]);
  },
});

export function getButton(page, name) {
  return page.getByRole('button', { name });
}

/** Unlike `page.getByText`, ignores screens in inactive tabs and lower in the stack. */
export function getVisibleText(page, text, options) {
  return page.getByText(text, options).and(page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });
}

export async function openTab(page, title) {
  await page.getByRole('tab', { name: title }).click();
}

/** `direction` is the spoken form, for example "Bainbridge to Seattle". */
export async function openSailings(page, direction) {
  await getButton(page, new RegExp(`^${direction},`))
    .first()
    .click();
}

/** `time` is the scheduled time without its period, for example "1:00". */
export async function openSailingDetail(page, direction, time) {
  await openSailings(page, direction);
  await getButton(page, new RegExp(`^${time}\\s`))
    .first()
    .click();
}

/** Passes the server's JSON replies to requests that match `url` through `editReply`. */
export async function editReplies(page, url, editReply) {
  await page.route(url, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ json: editReply(await response.json()) });
  });
}
