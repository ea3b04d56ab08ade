import { useEffect } from 'react';

import { sendRiderChanges } from './riderChanges';
import { syncReminders } from './sync';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useI18n } from '../../hooks/useI18n';
import { useIsForeground } from '../../hooks/useIsForeground';
import { PREDICTION_REFRESH_MS } from '../../hooks/useSchedule';
import { useServices } from '../../services/services';
import { useConnectionStore } from '../../store/connection';
import { useLocationStore } from '../../store/location';
import { useSettingsStore } from '../../store/settings';
import { useTripStore } from '../../store/trip';

/** Also debounces changes, such as a drag of the buffer slider. */
const TICK_INTERVAL_MS = 500;

/** Keeps reminders in sync while the app is in the foreground, and opens the sailing of a tapped notification. */
export function ReminderSync() {
  const services = useServices();
  const { openSailingDetail } = useAppNavigation();
  const { language, hour12 } = useI18n();
  const isForeground = useIsForeground();

  // A change to any of these starts a sync on the next tick.
  const isOnline = useConnectionStore((state) => state.isOnline);
  const origin = useLocationStore((state) => state.position && state.origin);
  const bufferMin = useSettingsStore((state) => state.bufferMin);
  const connections = useTripStore((state) => state.connections);

  useEffect(() => services.notifications.watchTaps(openSailingDetail), [services, openSailingDetail]);
  useEffect(() => services.notifications.watchArrivals(() => void syncReminders(services)), [services]);

  useEffect(() => {
    if (!isForeground) return undefined;
    let lastSyncMs = -Infinity;
    const timer = setInterval(() => {
      const nowMs = services.clock.now().getTime();
      if (Math.abs(nowMs - lastSyncMs) < PREDICTION_REFRESH_MS) return;
      lastSyncMs = nowMs;
      void syncReminders(services).then(() => sendRiderChanges(services, { language, hour12 }));
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [services, isForeground, language, hour12, isOnline, origin, bufferMin, connections]);

  return null;
}
