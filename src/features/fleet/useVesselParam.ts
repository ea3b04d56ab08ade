import { isStale } from '@dockward/core';
import { type NavigationProp, type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { LiveMap } from './useLiveMap';
import type { TabParams } from '../../lib/screenParams';
import { showToast } from '../../store/toast';

/**
 * Focuses the vessel named by the `vesselId` route param.
 * A cached position can be hours old, so the param is kept, and applied again, until a current response arrives.
 */
export function useVesselParam({ feed, now, focusVessel, clearSelection }: LiveMap): void {
  const navigation = useNavigation<NavigationProp<TabParams, 'Map'>>();
  const { params } = useRoute<RouteProp<TabParams, 'Map'>>();
  const responseTime = feed.data?.asOf;

  const applyParam = useEffectEvent((vesselId: number) => {
    const vessel = feed.data?.vessels.find(({ id }) => id === vesselId);
    if (vessel) focusVessel(vessel);
    else clearSelection();
    if (!responseTime || isStale(responseTime, now)) return;
    if (!vessel) showToast({ key: 'fleet.vesselNotFound', tone: 'danger' });
    navigation.setParams({ vesselId: undefined });
  });

  useEffect(() => {
    if (params?.vesselId !== undefined) applyParam(params.vesselId);
  }, [params, responseTime]);
}
