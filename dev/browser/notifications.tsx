import type { Clock } from '@dockward/core';
import type { ComponentType } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { create } from 'zustand';

import type { LocalNotification, Notifications } from '../../src/services/notifications';

const SCHEDULE_STORAGE_KEY = 'dev.scheduledNotifications';
const POLL_INTERVAL_MS = 250;

type ScheduledNotification = LocalNotification & { fireAtMs: number };

// The schedule is kept in localStorage so that it survives a reload, as a phone's survives the app being closed.
function readSchedule(): ScheduledNotification[] {
  return JSON.parse(localStorage.getItem(SCHEDULE_STORAGE_KEY) ?? '[]');
}

function replaceScheduled(id: string, replacements: ScheduledNotification[]): void {
  const others = readSchedule().filter((notification) => notification.id !== id);
  localStorage.setItem(SCHEDULE_STORAGE_KEY, JSON.stringify([...others, ...replacements]));
}

/**
 * A notification schedule for the browser, and the banners that it fires. `?notifications=denied` denies permission,
 * and `?notifications=inexact` offers the exact-alarm setting of Android 14.
 */
export function createBrowserNotifications(clock: Clock): { notifications: Notifications; Banners: ComponentType } {
  const variant = new URLSearchParams(window.location.search).get('notifications');
  const hasPermission = variant !== 'denied';
  const useBanners = create<{ banners: LocalNotification[] }>(() => ({ banners: [] }));
  const arrivalListeners = new Set<() => void>();
  const tapListeners = new Set<(sailingId: string) => void>();

  function dismissBanner(id: string): void {
    useBanners.setState(({ banners }) => ({ banners: banners.filter((banner) => banner.id !== id) }));
  }

  function showBanner(notification: LocalNotification): void {
    if (!hasPermission) return;
    dismissBanner(notification.id);
    useBanners.setState(({ banners }) => ({ banners: [notification, ...banners] }));
    for (const listener of arrivalListeners) listener();
  }

  function tapBanner({ id, sailingId }: LocalNotification): void {
    dismissBanner(id);
    if (sailingId) for (const listener of tapListeners) listener(sailingId);
  }

  setInterval(() => {
    for (const notification of readSchedule().filter(({ fireAtMs }) => fireAtMs <= clock.now().getTime())) {
      replaceScheduled(notification.id, []);
      showBanner(notification);
    }
  }, POLL_INTERVAL_MS);

  const notifications: Notifications = {
    hasPermission: async () => hasPermission,
    requestPermission: async () => (hasPermission ? 'granted' : 'denied'),
    openExactAlarmSettings:
      variant === 'inexact' ? async () => alert('A phone opens its alarm settings here.') : undefined,
    scheduleNotification: async (notification, fireAt) =>
      replaceScheduled(notification.id, [{ ...notification, fireAtMs: fireAt.getTime() }]),
    presentNotification: async (notification) => showBanner(notification),
    async removeNotification(id) {
      replaceScheduled(id, []);
      dismissBanner(id);
    },
    listScheduledIds: async () => readSchedule().map(({ id }) => id),
    watchArrivals(listener) {
      arrivalListeners.add(listener);
      return () => void arrivalListeners.delete(listener);
    },
    watchTaps(listener) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
  };

  function Banners() {
    const { banners } = useBanners();
    return (
      <View style={styles.stack}>
        {banners.map((banner) => (
          <View key={banner.id} role="alert" aria-label="Notification" style={styles.banner}>
            <Pressable role="button" onPress={() => tapBanner(banner)} style={styles.content}>
              <Text style={[styles.text, styles.title]}>{banner.title}</Text>
              <Text style={styles.text}>{banner.body}</Text>
            </Pressable>
            <Pressable
              role="button"
              aria-label="Dismiss notification"
              onPress={() => dismissBanner(banner.id)}
              style={styles.dismiss}
            >
              <Text style={styles.text}>✕</Text>
            </Pressable>
          </View>
        ))}
      </View>
    );
  }

  return { notifications, Banners };
}

const styles = StyleSheet.create({
  stack: { position: 'absolute', top: 8, left: 8, right: 8, gap: 8, alignItems: 'center', pointerEvents: 'box-none' },
  banner: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: 420,
    borderRadius: 16,
    backgroundColor: '#3b2f73',
    boxShadow: '0 4px 16px #0006',
  },
  content: { flex: 1, gap: 2, padding: 14, paddingRight: 0 },
  dismiss: { width: 48, height: 48, alignItems: 'center', justifyContent: 'center' },
  text: { color: '#ffffff', fontSize: 14, lineHeight: 19 },
  title: { fontWeight: '700' },
});
