import type { PressableProps } from 'react-native';

import { Icon, type IconName } from './Icon';
import { TouchTarget } from './TouchTarget';
import type { TextColor } from '../theme/palettes';

interface Props extends Omit<PressableProps, 'style' | 'children'> {
  icon: IconName;
  label: string;
  color?: TextColor;
}

export function IconButton({ icon, label, color = 'accent', ...rest }: Props) {
  return (
    <TouchTarget aria-label={label} {...rest} style={{ alignItems: 'center' }}>
      <Icon name={icon} size={24} color={color} />
    </TouchTarget>
  );
}
