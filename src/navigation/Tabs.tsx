import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DeferredTabBar } from './DeferredTabBar';
import { RoutesTab } from './RoutesTab';
import { SettingsTab } from './SettingsTab';
import { TabIcon } from './TabIcon';
import { ReminderSync } from '../features/reminders/ReminderSync';
import { useI18n } from '../hooks/useI18n';
import { useIsWide } from '../hooks/useIsWide';
import type { TabParams } from '../lib/screenParams';
import { CamerasScreen } from '../screens/CamerasScreen';
import { MapScreen } from '../screens/MapScreen';
import { RemindersScreen } from '../screens/RemindersScreen';
import { useTheme } from '../theme/theme';
import type { IconName } from '../ui/Icon';

const Tab = createBottomTabNavigator<TabParams>();

const BAR_HEIGHT = 60;

const ICONS: Record<keyof TabParams, IconName> = {
  Routes: 'directions-boat',
  Map: 'map',
  Cameras: 'videocam',
  Reminders: 'notifications',
  Settings: 'settings',
};

export function Tabs() {
  const { t } = useI18n();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const isWide = useIsWide();
  return (
    <>
      <Tab.Navigator
        backBehavior="history"
        tabBar={(props) => <DeferredTabBar {...props} />}
        screenOptions={({ route }) => ({
          headerShown: false,
          title: t(`common.tabs.${route.name}`),
          tabBarIcon: ({ focused }) => <TabIcon name={ICONS[route.name]} focused={focused} />,
          tabBarPosition: isWide ? 'left' : 'bottom',
          tabBarVariant: isWide ? 'material' : 'uikit',
          tabBarLabelPosition: 'below-icon',
          tabBarInactiveTintColor: colors.muted,
          tabBarActiveBackgroundColor: 'transparent',
          // Five scaled labels do not fit the bar. iOS shows its large content viewer on long press instead.
          tabBarAllowFontScaling: false,
          tabBarLabelStyle: {
            fontFamily: 'System',
            fontSize: 11,
            lineHeight: 15,
            fontWeight: '700',
            marginHorizontal: isWide ? 0 : -4,
          },
          tabBarStyle: isWide ? undefined : { height: BAR_HEIGHT + bottom },
        })}
      >
        <Tab.Screen name="Routes" component={RoutesTab} />
        <Tab.Screen name="Map" component={MapScreen} />
        <Tab.Screen name="Cameras" component={CamerasScreen} />
        <Tab.Screen name="Reminders" component={RemindersScreen} />
        <Tab.Screen name="Settings" component={SettingsTab} />
      </Tab.Navigator>
      <ReminderSync />
    </>
  );
}
