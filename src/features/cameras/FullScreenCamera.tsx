import { type Camera, terminalById } from '@dockward/core';
import { StyleSheet } from 'react-native';

import { CameraImage } from './CameraImage';
import { useCameraImage } from './useCameraImage';
import { useI18n } from '../../hooks/useI18n';
import { joinWithDots } from '../../i18n/join';
import { spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Column';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

export function FullScreenCamera({ camera, now, onClose }: { camera: Camera; now: Date; onClose(): void }) {
  const { t } = useI18n();
  const image = useCameraImage(camera, true, now);
  return (
    <>
      <Row style={styles.header}>
        <Column fill>
          <Text variant="title" role="heading">
            {camera.title}
          </Text>
          <Text color="muted">{joinWithDots(terminalById(camera.terminalId).shortName, image.caption)}</Text>
        </Column>
        <IconButton icon="close" color="text" label={t('common.close')} onPress={onClose} />
      </Row>
      <Column fill gap="lg" style={styles.frame}>
        {image.hasError ? (
          <>
            <Icon name="videocam-off" size={48} />
            <Button variant="secondary" icon="refresh" label={t('common.retry')} onPress={image.retry} />
          </>
        ) : (
          <CameraImage image={image} label={camera.title} contentFit="contain" />
        )}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-start', paddingVertical: spacing.md, paddingLeft: spacing.lg, paddingRight: spacing.xs },
  frame: { alignItems: 'center', justifyContent: 'center' },
});
