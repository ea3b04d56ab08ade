import type { Camera } from '@dockward/core';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CameraTile } from './CameraTile';
import { CameraViewer } from './CameraViewer';
import { useVisibleIndexes } from './useVisibleIndexes';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme/tokens';

const CELL_WIDTH = 212;
const MAX_CELL_SCALE = 1.35;

/** A horizontally scrolling row of thumbnails. */
export function CameraStrip({ cameras }: { cameras: Camera[] }) {
  const now = useNow();
  const width = CELL_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_CELL_SCALE);
  const { visibleIndexes, viewabilityProps } = useVisibleIndexes();
  const [openCameraId, setOpenCameraId] = useState<string | null>(null);
  return (
    <View>
      <FlashList
        {...viewabilityProps}
        horizontal
        showsHorizontalScrollIndicator={false}
        data={cameras}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <View key={item.id} style={[styles.cell, { width }]}>
            <CameraTile camera={item} isVisible={visibleIndexes.has(index)} now={now} onOpen={setOpenCameraId} />
          </View>
        )}
      />
      <CameraViewer cameras={cameras} cameraId={openCameraId} now={now} onChange={setOpenCameraId} />
    </View>
  );
}

const styles = StyleSheet.create({ cell: { flexDirection: 'row', flexGrow: 1, paddingRight: spacing.sm } });
