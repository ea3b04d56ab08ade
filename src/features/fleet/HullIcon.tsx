import type { Vessel } from '@dockward/core';
import { Image } from 'expo-image';
import { View } from 'react-native';

import { getHullName } from './vesselState';
import { HULL_IMAGES } from '../../map/chartAssets';

const SIZE = 44;

/** The vessel's symbol as the chart draws it. Decorative, so hidden from screen readers. */
export function HullIcon({ vessel, now }: { vessel: Vessel; now: Date }) {
  return (
    <View aria-hidden style={{ transform: [{ rotate: `${vessel.headingDeg}deg` }] }}>
      <Image source={HULL_IMAGES[getHullName(vessel, now)]} style={{ width: SIZE, height: SIZE }} />
    </View>
  );
}
