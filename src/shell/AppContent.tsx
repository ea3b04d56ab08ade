import { StatusBar } from 'expo-status-bar';

import { useDeviceSubscriptions } from './useDeviceSubscriptions';
import { useTravelModeExpiry } from '../hooks/useTravelMode';
import { Navigation } from '../navigation/Navigation';
import { useTheme } from '../theme/theme';
import { ToastHost } from '../ui/ToastHost';

export function AppContent() {
  useDeviceSubscriptions();
  useTravelModeExpiry();
  const { dark } = useTheme();
  return (
    <>
      <StatusBar style={dark ? 'light' : 'dark'} />
      <Navigation />
      <ToastHost />
    </>
  );
}
