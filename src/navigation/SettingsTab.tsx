import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { SettingsStackParams } from '../lib/screenParams';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { AppearanceScreen } from '../screens/settings/AppearanceScreen';
import { PlacesScreen } from '../screens/settings/PlacesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';

const Stack = createNativeStackNavigator<SettingsStackParams>();

export function SettingsTab() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SettingsMenu" component={SettingsScreen} />
      <Stack.Screen name="Places" component={PlacesScreen} />
      <Stack.Screen name="Appearance" component={AppearanceScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Navigator>
  );
}
