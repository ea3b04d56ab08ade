import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { spacing } from '../theme/tokens';

/** A wrapping row of `Readout`s. */
export function ReadoutRow({ children }: PropsWithChildren) {
  return <View style={{ flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm }}>{children}</View>;
}
