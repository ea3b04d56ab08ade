import { StyleSheet } from 'react-native';

import { Column } from './Column';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TouchTarget } from './TouchTarget';
import { spacing } from '../theme/tokens';

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  onPress(): void;
  /** If defined, the row is a radio button. */
  checked?: boolean;
  /** Shows a chevron, for a row that opens a screen or a sheet. */
  showChevron?: boolean;
  destructive?: boolean;
}

export function ListRow({ title, detail, icon, onPress, checked, showChevron, destructive }: Props) {
  const isRadio = checked !== undefined;
  return (
    <TouchTarget role={isRadio ? 'radio' : 'button'} aria-checked={checked} onPress={onPress} style={styles.row}>
      {icon && <Icon name={icon} color={destructive ? 'danger' : 'accent'} />}
      <Column fill>
        <Text variant="strong" color={destructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        ) : null}
      </Column>
      {isRadio && (
        <Icon name={checked ? 'radio-button-checked' : 'radio-button-unchecked'} color={checked ? 'accent' : 'muted'} />
      )}
      {showChevron && <Icon name="chevron-right" />}
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
