// A model of the native scheduler behind expo-notifications. Tests read and drive it through `mockSystem`.
jest.mock('expo-notifications', () => {
  const { Platform } = require('react-native');
  const { parseTrigger } = jest.requireActual('expo-notifications/build/scheduleNotificationAsync');

  const arrivalListeners = new Set();
  const responseListeners = new Set();

  function addListener(listeners, listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  }

  function presentRequest(request) {
    system.presented.push(request);
    for (const listener of arrivalListeners) listener({ request });
  }

  const system = {
    resetState(clock) {
      Object.assign(system, { clock, scheduled: new Map(), presented: [], channels: new Map(), lastResponse: null });
      system.permission = { status: 'granted', granted: true };
    },
    fireDueNotifications() {
      for (const request of system.scheduled.values()) {
        if (request.trigger.timestamp > system.clock.now()) continue;
        system.scheduled.delete(request.identifier);
        presentRequest(request);
      }
    },
    tapNotification(data) {
      system.lastResponse = { notification: { request: { content: { data } } } };
      for (const listener of responseListeners) listener(system.lastResponse);
    },
  };
  system.resetState();

  return {
    ...jest.requireActual('expo-notifications/build/Notifications.types'),
    ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
    mockSystem: system,
    setNotificationHandler: jest.fn(),
    getPermissionsAsync: async () => system.permission,
    requestPermissionsAsync: async () => system.permission,
    async setNotificationChannelAsync(id, channel) {
      // Android keeps the importance of an existing channel.
      if (!system.channels.has(id)) system.channels.set(id, channel);
      return system.channels.get(id);
    },
    scheduleNotificationAsync: jest.fn(async (input) => {
      const request = { ...input, trigger: parseTrigger(input.trigger) };
      if (request.trigger?.type !== 'date') presentRequest(request);
      else if (request.trigger.timestamp > system.clock.now()) system.scheduled.set(request.identifier, request);
      // Android drops a past date silently.
      else if (Platform.OS === 'ios') throw new Error('time interval must be greater than 0');
    }),
    cancelScheduledNotificationAsync: async (id) => system.scheduled.delete(id),
    dismissNotificationAsync: jest.fn(async () => undefined),
    getAllScheduledNotificationsAsync: async () => [...system.scheduled.values()],
    addNotificationReceivedListener: (listener) => addListener(arrivalListeners, listener),
    addNotificationResponseReceivedListener: (listener) => addListener(responseListeners, listener),
    getLastNotificationResponse: () => system.lastResponse,
    clearLastNotificationResponse: () => (system.lastResponse = null),
  };
});
