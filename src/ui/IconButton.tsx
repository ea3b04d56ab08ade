import { type PressableProps, StyleSheet } from 'react-native';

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
    <TouchTarget aria-label={label} {...rest} style={styles.button}>
      <Icon name={icon} size={24} color={color} />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
