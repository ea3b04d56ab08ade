import { defineLayoutTests } from './matrix';
import { editReplies, openTab } from '../support/fixtures';

const SEATTLE = 7;

defineLayoutTests('Cameras', async ({ page, t, startApp, clickButton, checkState }) => {
  const app = await startApp();
  await page.route('**/cameras/9040/image*', (route) => route.fulfill({ status: 503 }));
  await editReplies(page, '**/cameras', (reply) => ({
    ...reply,
    cameras: reply.cameras.filter(({ terminalId }) => terminalId !== SEATTLE),
  }));

  await openTab(page, t('common.tabs.Cameras'));
  await checkState('cameras', t('cameras.imageError'));

  await clickButton(/^Bainbridge Island, Tollbooths/);
  await checkState('camera-viewer', /^Bainbridge\s·/);

  await clickButton(t('common.close'));
  await page.getByRole('radio', { name: 'Seattle' }).click();
  app.server.operator.setFault('HighwayCameras', 'fail');
  await app.advanceTime(1);
  await checkState('cameras-empty-error', t('cameras.feedError'));
});
