import { View } from 'react-native';

import { createThemedStyles } from '../theme/theme';
import { radius } from '../theme/tokens';
import { Icon, type IconName } from '../ui/Icon';

export function TabIcon({ name, focused }: { name: IconName; focused: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.indicator, focused && styles.focused]}>
      <Icon name={name} color={focused ? 'accent' : 'muted'} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  indicator: { width: 52, height: 28, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  focused: { backgroundColor: colors.accentSoft },
}));
