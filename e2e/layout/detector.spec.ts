import { expect, test } from '@playwright/test';

import { findLayoutDefects } from './findLayoutDefects';

const HTML_BY_DEFECT = {
  clipped: '<div style="width: 30px; overflow: hidden">Bainbridge</div>',
  'split word': '<div style="width: 30px; overflow-wrap: break-word">Bainbridge</div>',
  overlap: '<div>Seattle</div><div style="margin-top: -16px">Bainbridge</div>',
  'small target': '<button style="width: 80px; height: 44px">Retry</button>',
};

for (const [defect, html] of Object.entries(HTML_BY_DEFECT)) {
  test(`findLayoutDefects reports "${defect}"`, async ({ page }) => {
    await page.setContent(`<main>${html}</main>`);

    expect(await page.evaluate(findLayoutDefects)).toEqual([expect.stringContaining(defect)]);
  });
}
