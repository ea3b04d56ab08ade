import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWide } from '../../hooks/useIsWide';
import type { Padding } from '../../services/chart';
import { useConnectionStore } from '../../store/connection';

/** The space that each floating part needs, margins included, in points. */
const FILTER_INSET = 88;
const OFFLINE_BANNER_INSET = 40;
const SUMMARY_INSET = 116;
const CARD_INSET = 320;
const EDGE_INSET = 48;
/** Leaves room beside a terminal for its name. */
const TERMINAL_LABEL_INSET = 92;

/** Maximum height of the vessel card, as a fraction of the window height. Taller content scrolls. */
export const MAX_CARD_HEIGHT_RATIO = 0.55;

/** Camera padding that keeps a framed route or vessel clear of the parts that float over the chart. */
export function useCameraPadding(): { route: Padding; vessel: Padding } {
  const isWide = useIsWide();
  const { height } = useWindowDimensions();
  const isOnline = useConnectionStore((state) => state.isOnline);
  const top = Math.round(useSafeAreaInsets().top) + FILTER_INSET + (isOnline ? 0 : OFFLINE_BANNER_INSET);
  const cardInset = Math.min(CARD_INSET, Math.round(height * MAX_CARD_HEIGHT_RATIO));
  return {
    route: {
      top,
      right: TERMINAL_LABEL_INSET,
      bottom: isWide ? EDGE_INSET : SUMMARY_INSET,
      left: TERMINAL_LABEL_INSET,
    },
    vessel: { top, right: 0, bottom: isWide ? EDGE_INSET : cardInset, left: 0 },
  };
}
