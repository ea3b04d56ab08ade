import { useRef, useState } from 'react';
import { ActivityIndicator, TextInput, type TextInputProps, View } from 'react-native';

import { Column } from './Column';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { InlineNote } from './InlineNote';
import { Row } from './Row';
import { Text } from './Text';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useI18n } from '../hooks/useI18n';
import { createThemedStyles, useTheme } from '../theme/theme';
import { MIN_TARGET_SIZE, radius, spacing, typeScale } from '../theme/tokens';

const ICON_SIZE = 22;

interface Props extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  value: string;
  onChangeText(text: string): void;
  icon?: IconName;
  /** Replaces `icon` with a spinner. */
  busy?: boolean;
  error?: string;
}

/** A labelled single-line input with a clear button, and `error` below it. */
export function TextField({ label, icon, busy, error, ...inputProps }: Props) {
  const { t } = useI18n();
  const { colors, dark } = useTheme();
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);

  function clearText() {
    inputProps.onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <Column gap="sm">
      <Text variant="label" color="muted" aria-hidden style={styles.label}>
        {label}
      </Text>
      <Row style={[styles.field, isFocused && styles.focused, error !== undefined && styles.invalid]}>
        {icon && (
          <View style={styles.icon}>
            {busy ? (
              <ActivityIndicator color={colors.accent} aria-label={t('common.loading')} />
            ) : (
              <Icon name={icon} size={ICON_SIZE} />
            )}
          </View>
        )}
        <TextInput
          {...inputProps}
          ref={inputRef}
          aria-label={label}
          keyboardAppearance={dark ? 'dark' : 'light'}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
        {inputProps.value !== '' && (
          <IconButton icon="cancel" color="muted" label={t('places.clearText')} onPress={clearText} />
        )}
      </Row>
      {error !== undefined && (
        <View accessible role="alert">
          <InlineNote tone="danger" icon="error-outline" label={error} />
        </View>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  label: { marginHorizontal: spacing.xs },
  field: {
    paddingLeft: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent, outlineColor: colors.accent, outlineStyle: 'solid', outlineWidth: 1 },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  icon: { width: ICON_SIZE, alignItems: 'center' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    padding: 0,
    color: colors.text,
    fontSize: typeScale.strong.fontSize,
    // The field around the input draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
