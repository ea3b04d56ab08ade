import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { hydrateStores } from '../store/persisted';

void SplashScreen.preventAutoHideAsync();

/** True once the stores are hydrated and the icon font is loaded. The splash screen stays visible until then. */
export function useAppReady(): boolean {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    void Promise.allSettled([hydrateStores(), MaterialIcons.loadFont()]).then(() => setIsReady(true));
  }, []);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  return isReady;
}
