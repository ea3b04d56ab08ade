import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';

import { Tabs } from './Tabs';
import type { RootStackParams } from '../lib/screenParams';
import { AddressSearchScreen } from '../screens/AddressSearchScreen';
import { FirstRunScreen } from '../screens/FirstRunScreen';
import { PickOnMapScreen } from '../screens/PickOnMapScreen';
import { useSettingsStore } from '../store/settings';
import { useTheme } from '../theme/theme';

const Stack = createNativeStackNavigator<RootStackParams>();

export function Navigation() {
  const { colors, dark } = useTheme();
  const firstRunDone = useSettingsStore((state) => state.firstRunDone);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...colors, primary: colors.accent, card: colors.surface, notification: colors.danger },
    }),
    [colors, dark],
  );

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {firstRunDone ? (
          <Stack.Screen name="Tabs" component={Tabs} />
        ) : (
          <Stack.Screen name="FirstRun" component={FirstRunScreen} />
        )}
        <Stack.Group navigationKey={firstRunDone ? 'tabs' : 'firstRun'}>
          <Stack.Screen name="AddressSearch" component={AddressSearchScreen} />
          <Stack.Screen name="PickOnMap" component={PickOnMapScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
