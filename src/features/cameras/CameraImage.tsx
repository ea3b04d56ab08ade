import { Image, type ImageContentFit } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import type { CameraImageState } from './useCameraImage';
import { useI18n } from '../../hooks/useI18n';
import { palettes } from '../../theme/palettes';
import { spacing } from '../../theme/tokens';
import { Badge } from '../../ui/Badge';
import { Row } from '../../ui/Row';

const CROSSFADE_MS = 200;

interface Props {
  image: CameraImageState;
  label: string;
  contentFit: ImageContentFit;
}

/** Fills its parent. A stale image is dimmed and badged. */
export function CameraImage({ image, label, contentFit }: Props) {
  const { t } = useI18n();
  return (
    <View style={[StyleSheet.absoluteFill, image.isStale && styles.backdrop]}>
      {image.url !== null && (
        <Image
          source={image.url}
          accessibilityLabel={label}
          contentFit={contentFit}
          transition={CROSSFADE_MS}
          // Each version is superseded within minutes, so a disk cache would only grow.
          cachePolicy="memory"
          onLoad={image.handleLoad}
          onError={image.handleError}
          style={[StyleSheet.absoluteFill, image.isStale && styles.dimmed]}
        />
      )}
      {image.isStale && (
        <Row style={styles.badges}>
          <Badge tone="warning" icon="history" label={t('cameras.stale')} />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Dark in every theme, so that the reduced opacity darkens the image.
  backdrop: { backgroundColor: palettes.dark.background },
  dimmed: { opacity: 0.45 },
  badges: { padding: spacing.sm },
});
