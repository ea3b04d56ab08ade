import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';
import { useI18n } from '../hooks/useI18n';
import { useIsWide } from '../hooks/useIsWide';
import { createThemedStyles } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';

/** A modal bottom sheet that avoids the keyboard, or a centred dialog on wide screens. Visible while mounted. */
export function Sheet({ title, onClose, children }: PropsWithChildren<{ title: string; onClose(): void }>) {
  const { t } = useI18n();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + spacing.xl }, isWide && styles.centered]}
      >
        <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} onResponderRelease={onClose} />
        <View style={[styles.sheet, isWide && styles.dialog]}>
          <Row spread style={styles.heading}>
            <Text variant="title" role="heading">
              {title}
            </Text>
            <IconButton icon="close" color="muted" label={t('common.close')} onPress={onClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: spacing.lg + (isWide ? 0 : insets.bottom) }]}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colors.scrim },
  centered: { justifyContent: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 520,
    backgroundColor: colors.background,
    borderColor: colors.border,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  dialog: { borderRadius: radius.sheet, borderBottomWidth: 1, marginBottom: spacing.xl },
  heading: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.sm },
  content: { paddingHorizontal: spacing.lg, gap: spacing.md },
}));
