import { StatusBar } from 'expo-status-bar';

import { useDeviceSubscriptions } from './useDeviceSubscriptions';
import { Navigation } from '../navigation/Navigation';
import { useTheme } from '../theme/theme';
import { ToastHost } from '../ui/ToastHost';

export function AppContent() {
  useDeviceSubscriptions();
  const { dark } = useTheme();
  return (
    <>
      <StatusBar style={dark ? 'light' : 'dark'} />
      <Navigation />
      <ToastHost />
    </>
  );
}
