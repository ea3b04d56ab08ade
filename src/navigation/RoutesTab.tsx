import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RoutesStackParams } from '../lib/screenParams';
import { HomeScreen } from '../screens/HomeScreen';
import { SailingDetailScreen } from '../screens/SailingDetailScreen';
import { SailingsScreen } from '../screens/SailingsScreen';
import { TransitLegScreen } from '../screens/TransitLegScreen';

const Stack = createNativeStackNavigator<RoutesStackParams>();

export function RoutesTab() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="Sailings" component={SailingsScreen} />
      <Stack.Screen name="SailingDetail" component={SailingDetailScreen} />
      <Stack.Screen name="TransitLeg" component={TransitLegScreen} />
    </Stack.Navigator>
  );
}
