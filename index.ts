import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { createApp } from './App';
import { defineBackgroundSync } from './src/shell/backgroundSync';
import { createPhoneServices } from './src/shell/phoneServices';

const services = createPhoneServices(Constants.expoConfig?.extra?.apiUrl, { now: () => new Date() });

defineBackgroundSync(services);
registerRootComponent(createApp(services));
