import { registerRootComponent } from 'expo';

import { BrowserChart } from './BrowserChart';
import { browserClock } from './clock';
import { createBrowserNotifications } from './notifications';
import { createApp } from '../../App';
import { deviceLocation } from '../../src/services/location';
import { createApiServices } from '../../src/services/services';
import { DevFrame } from '../app/DevFrame';
import { apiPort } from '../app/devSettings';
import { createLocalPush } from '../app/localPush';

const apiUrl = apiPort ? `http://127.0.0.1:${apiPort}` : window.location.origin;
const { notifications, Banners } = createBrowserNotifications(browserClock);

// `?push=off` runs as a release does, with no push channel.
const isPushEnabled = new URLSearchParams(window.location.search).get('push') !== 'off';

const App = createApp({
  ...createApiServices(apiUrl),
  clock: browserClock,
  location: deviceLocation,
  Chart: BrowserChart,
  notifications,
  push: isPushEnabled ? createLocalPush(apiUrl, notifications) : undefined,
  openSystemSettings: () =>
    alert('A phone opens its settings here. In a browser, use the site settings by the address bar.'),
  shareText: async (text) => alert(text),
});

registerRootComponent(() => (
  <DevFrame>
    <App />
    <Banners />
  </DevFrame>
));
