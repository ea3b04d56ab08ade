import { type PropsWithChildren, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createDeviceI18n, I18nContext } from '../hooks/useI18n';
import { type Services, ServicesContext } from '../services/services';
import { useConnectionStore } from '../store/connection';
import { useSettingsStore } from '../store/settings';
import { PaletteContext } from '../theme/theme';

export function Providers({ services, children }: PropsWithChildren<{ services: Services }>) {
  const theme = useSettingsStore((state) => state.theme);
  const language = useSettingsStore((state) => state.language);
  const zone = useConnectionStore((state) => state.zone);
  const i18n = useMemo(() => createDeviceI18n(language, zone), [language, zone]);
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  return (
    <ServicesContext value={services}>
      <PaletteContext value={theme === 'system' ? systemTheme : theme}>
        <I18nContext value={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider>{children}</SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nContext>
      </PaletteContext>
    </ServicesContext>
  );
}
