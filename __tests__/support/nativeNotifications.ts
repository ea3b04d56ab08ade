jest.mock('expo-notifications', () => ({}));
