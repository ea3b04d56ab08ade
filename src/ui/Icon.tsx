import MaterialIcons from '@expo/vector-icons/MaterialIcons';

import type { TextColor } from '../theme/palettes';
import { useTheme } from '../theme/theme';

export type IconName = keyof typeof MaterialIcons.glyphMap;

/** A decorative icon, hidden from screen readers. */
export function Icon({ name, size = 22, color = 'muted' }: { name: IconName; size?: number; color?: TextColor }) {
  return <MaterialIcons name={name} size={size} color={useTheme().colors[color]} aria-hidden />;
}
