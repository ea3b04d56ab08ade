import * as ExpoNotifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { LocalNotification, Notifications } from './notifications';

const CHANNEL_ID = 'reminders';

/** From Android 14, SCHEDULE_EXACT_ALARM is off by default, and expo-notifications falls back to inexact alarms. */
const EXACT_ALARM_OPT_IN_API_LEVEL = 34;

function openExactAlarmSettings(): Promise<void> {
  return Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(() => Linking.openSettings());
}

function watchTaps(listener: (sailingId: string) => void): () => void {
  function handleResponse({ notification }: ExpoNotifications.NotificationResponse): void {
    // Otherwise the next subscriber would receive this tap again.
    ExpoNotifications.clearLastNotificationResponse();
    const sailingId = notification.request.content.data?.sailingId;
    if (typeof sailingId === 'string') listener(sailingId);
  }

  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = ExpoNotifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

/** `channelName` labels the Android notification channel in system settings. */
export function createDeviceNotifications(channelName: string): Notifications {
  // Without a handler, a notification that fires while the app is in the foreground is not shown.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  /** Creates the Android channel if it is missing. Resolves with false if the user has turned it off. */
  async function ensureChannel(): Promise<boolean> {
    if (Platform.OS !== 'android') return true;
    const channel = await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: ExpoNotifications.AndroidImportance.HIGH,
      enableVibrate: true,
    });
    return channel?.importance !== ExpoNotifications.AndroidImportance.NONE;
  }

  // `status` is checked because Android reports `granted: true` even when the app's notifications are turned off.
  async function hasPermission(): Promise<boolean> {
    return (await ensureChannel()) && (await ExpoNotifications.getPermissionsAsync()).status === 'granted';
  }

  async function submitRequest(
    { id, title, body, sailingId }: LocalNotification,
    trigger: ExpoNotifications.NotificationTriggerInput,
  ): Promise<void> {
    await ensureChannel();
    await ExpoNotifications.scheduleNotificationAsync({
      identifier: id,
      trigger,
      content: {
        title,
        body,
        data: sailingId ? { sailingId } : {},
        sound: true,
        interruptionLevel: 'timeSensitive',
        priority: ExpoNotifications.AndroidNotificationPriority.HIGH,
      },
    });
  }

  const needsExactAlarmOptIn = Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_OPT_IN_API_LEVEL;
  return {
    hasPermission,
    async requestPermission() {
      // Android 13 shows the permission prompt only once a channel exists.
      await ensureChannel();
      await ExpoNotifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      return (await hasPermission()) ? 'granted' : 'denied';
    },
    scheduleNotification: (notification, date) =>
      submitRequest(notification, {
        type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: CHANNEL_ID,
      }),
    presentNotification: (notification) => submitRequest(notification, { channelId: CHANNEL_ID }),
    async removeNotification(id) {
      await ExpoNotifications.cancelScheduledNotificationAsync(id);
      await ExpoNotifications.dismissNotificationAsync(id);
    },
    async listScheduledIds() {
      return (await ExpoNotifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);
    },
    watchArrivals(listener) {
      const subscription = ExpoNotifications.addNotificationReceivedListener(listener);
      return () => subscription.remove();
    },
    watchTaps,
    openExactAlarmSettings: needsExactAlarmOptIn ? openExactAlarmSettings : undefined,
  };
}
