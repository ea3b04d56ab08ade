import { type NavigationProp, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import type { RootStackParams, SettingsStackParams } from '../lib/screenParams';

/** `initial: false` keeps the stack's first screen underneath. `pop: true` reuses the target screen if it is open. */
const NESTED_OPTIONS = { initial: false, pop: true };

/** Navigation actions that work from any screen. */
export function useAppNavigation() {
  const navigation = useNavigation<NavigationProp<RootStackParams>>();
  return useMemo(() => {
    const openTab = (params: RootStackParams['Tabs']) => navigation.navigate('Tabs', params, { pop: true });
    return {
      openHome: () => openTab({ screen: 'Routes', params: { screen: 'Home', pop: true } }),
      openSailings: (directionId: string) =>
        openTab({ screen: 'Routes', params: { screen: 'Sailings', params: { directionId }, ...NESTED_OPTIONS } }),
      openSailingDetail: (sailingId: string) =>
        openTab({ screen: 'Routes', params: { screen: 'SailingDetail', params: { sailingId }, ...NESTED_OPTIONS } }),
      openTransitLeg: (sailingId: string) =>
        openTab({ screen: 'Routes', params: { screen: 'TransitLeg', params: { sailingId }, ...NESTED_OPTIONS } }),
      openMap: (vesselId?: number) => openTab({ screen: 'Map', params: { vesselId } }),
      openCameras: (terminalId?: number) => openTab({ screen: 'Cameras', params: { terminalId } }),
      openSettings: (screen: keyof SettingsStackParams) =>
        openTab({ screen: 'Settings', params: { screen, ...NESTED_OPTIONS } }),
      openAddressSearch: (asStart: boolean) => navigation.navigate('AddressSearch', { asStart }),
      openMapPicker: (asStart: boolean) => navigation.navigate('PickOnMap', { asStart }),
      goBack: () => navigation.goBack(),
    };
  }, [navigation]);
}
