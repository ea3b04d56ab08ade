import { type Camera, terminalById } from '@dockward/core';
import { View } from 'react-native';

import { CameraImage } from './CameraImage';
import { useCameraImage } from './useCameraImage';
import { useI18n } from '../../hooks/useI18n';
import { joinAsSentence } from '../../i18n/join';
import { createThemedStyles } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { TouchTarget } from '../../ui/TouchTarget';

interface Props {
  camera: Camera;
  /** The image is downloaded only while this is true. */
  isVisible: boolean;
  now: Date;
  onOpen(cameraId: string): void;
}

/** A captioned thumbnail. A press opens the camera or, after a load error, retries. */
export function CameraTile({ camera, isVisible, now, onOpen }: Props) {
  const { t } = useI18n();
  const styles = useStyles();
  const image = useCameraImage(camera, isVisible, now);
  const label = joinAsSentence(
    terminalById(camera.terminalId).name,
    camera.title,
    image.caption,
    image.isStale && t('cameras.stale'),
    image.hasError && t('common.retry'),
  );

  return (
    <Card flush style={styles.card}>
      <TouchTarget
        aria-label={label}
        accessibilityHint={image.hasError ? undefined : t('cameras.fullScreenHint')}
        onPress={image.hasError ? image.retry : () => onOpen(camera.id)}
        style={styles.target}
      >
        <View style={styles.frame}>
          {image.hasError ? (
            <>
              <Icon name="videocam-off" size={28} />
              <Badge tone="accent" icon="refresh" label={t('common.retry')} />
            </>
          ) : (
            <CameraImage image={image} label={camera.title} contentFit="cover" />
          )}
        </View>
        <View style={styles.caption}>
          <Text variant="captionStrong">{camera.title}</Text>
          <Text variant="caption" color="muted">
            {image.caption}
          </Text>
        </View>
      </TouchTarget>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flex: 1 },
  target: { flexGrow: 1, justifyContent: 'flex-start' },
  frame: {
    aspectRatio: 16 / 10,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.mutedSoft,
  },
  caption: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
}));
