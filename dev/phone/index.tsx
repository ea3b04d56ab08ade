import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { createApp } from '../../App';
import { defineBackgroundSync } from '../../src/shell/backgroundSync';
import { createPhoneServices } from '../../src/shell/phoneServices';
import { DevFrame } from '../app/DevFrame';
import { apiPort, devClock } from '../app/devSettings';
import { createLocalPush } from '../app/localPush';

// The dev server runs on the machine that served this bundle.
const apiUrl = `http://${Constants.expoConfig?.hostUri?.split(':')[0]}:${apiPort}`;
const phoneServices = createPhoneServices(apiUrl, devClock);
const services = { ...phoneServices, push: createLocalPush(apiUrl, phoneServices.notifications) };
const App = createApp(services);

defineBackgroundSync(services);
registerRootComponent(() => (
  <DevFrame>
    <App />
  </DevFrame>
));
