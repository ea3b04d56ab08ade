import type { Clock, PushChannel } from '@dockward/core';
import { createContext, use } from 'react';

import type { ChartView } from './chart';
import { createFeeds, type Feeds } from './feeds';
import type { LocationService } from './location';
import { createNetworkWatcher, type WatchNetwork } from './network';
import type { Notifications } from './notifications';
import { createReminderApi, type ReminderApi } from './reminders';

/** The app's external dependencies, injected by the entry point. */
export interface Services {
  feeds: Feeds;
  reminders: ReminderApi;
  watchNetwork: WatchNetwork;
  clock: Clock;
  location: LocationService;
  Chart: ChartView;
  notifications: Notifications;
  push?: PushChannel;
  openSystemSettings(): void;
  shareText(text: string): Promise<unknown>;
}

/** Creates the services that depend on `apiUrl`. */
export function createApiServices(apiUrl: string): Pick<Services, 'feeds' | 'reminders' | 'watchNetwork'> {
  return {
    feeds: createFeeds(apiUrl),
    reminders: createReminderApi(apiUrl),
    watchNetwork: createNetworkWatcher(apiUrl),
  };
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices must be called inside a ServicesContext provider');
  return services;
}
