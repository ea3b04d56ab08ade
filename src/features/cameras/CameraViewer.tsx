import type { Camera } from '@dockward/core';
import { StatusBar } from 'expo-status-bar';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FullScreenCamera } from './FullScreenCamera';
import { useI18n } from '../../hooks/useI18n';
import { palettes } from '../../theme/palettes';
import { PaletteContext, useTheme } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

interface Props {
  cameras: Camera[];
  /** The viewer is hidden unless this is the id of one of `cameras`. */
  cameraId: string | null;
  now: Date;
  onChange(cameraId: string | null): void;
}

/** A full-screen modal that steps through `cameras`. It is dark in every theme. */
export function CameraViewer({ cameras, cameraId, now, onChange }: Props) {
  const { t } = useI18n();
  const theme = useTheme();
  const { top, right, bottom, left } = useSafeAreaInsets();

  const index = cameras.findIndex(({ id }) => id === cameraId);
  const [previous, camera, next] = [cameras[index - 1], cameras[index], cameras[index + 1]];
  if (!camera) return null;

  const paletteName = theme.dark ? theme.name : 'dark';
  const insetStyle = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
  const closeViewer = () => onChange(null);
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={camera.title}
      onRequestClose={closeViewer}
    >
      <StatusBar style="light" />
      <PaletteContext value={paletteName}>
        <View style={[styles.container, insetStyle, { backgroundColor: palettes[paletteName].background }]}>
          <FullScreenCamera key={camera.id} camera={camera} now={now} onClose={closeViewer} />
          {cameras.length > 1 && (
            <Row gap="xl" style={styles.pager}>
              <IconButton
                icon="arrow-back"
                label={t('cameras.previous')}
                disabled={!previous}
                onPress={() => previous && onChange(previous.id)}
              />
              <Text color="muted">{t('cameras.position', { number: index + 1, total: cameras.length })}</Text>
              <IconButton
                icon="arrow-forward"
                label={t('cameras.next')}
                disabled={!next}
                onPress={() => next && onChange(next.id)}
              />
            </Row>
          )}
        </View>
      </PaletteContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  pager: { justifyContent: 'center', paddingVertical: spacing.md },
});
