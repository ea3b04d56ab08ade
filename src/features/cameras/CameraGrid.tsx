import type { CamerasReply, Terminal } from '@dockward/core';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { CameraRow } from './CameraRow';
import { CameraViewer } from './CameraViewer';
import { createGridRows, getColumnCount } from './gridRows';
import { useVisibleIndexes } from './useVisibleIndexes';
import type { Feed } from '../../hooks/useFeed';
import { useI18n } from '../../hooks/useI18n';
import { useNow } from '../../hooks/useNow';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { spacing } from '../../theme/tokens';
import { EmptyState } from '../../ui/EmptyState';
import { PanelError } from '../../ui/PanelError';
import { Skeleton } from '../../ui/Skeleton';

const SKELETON_HEIGHT = 260;

export function CameraGrid({ feed, terminals }: { feed: Feed<CamerasReply>; terminals: Terminal[] }) {
  const { t } = useI18n();
  const now = useNow();
  const columnCount = getColumnCount(useWindowDimensions());
  const pullToRefresh = usePullToRefresh(feed.refetch);
  const { visibleIndexes, viewabilityProps } = useVisibleIndexes();
  const [openCameraId, setOpenCameraId] = useState<string | null>(null);

  const rows = createGridRows(terminals, feed.data?.cameras ?? [], columnCount);

  return (
    <>
      <FlashList
        {...pullToRefresh}
        {...viewabilityProps}
        data={rows}
        keyExtractor={({ key }) => key}
        renderItem={({ item, index }) => (
          <CameraRow row={item} isVisible={visibleIndexes.has(index)} now={now} onOpen={setOpenCameraId} />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<PanelError title={t('cameras.feedError')} feed={feed} />}
        ListEmptyComponent={
          <>
            {feed.data && (
              <EmptyState icon="videocam-off" title={t('cameras.empty.title')} body={t('cameras.empty.body')} />
            )}
            {!feed.data && !feed.errorCode && <Skeleton height={SKELETON_HEIGHT} count={2} />}
          </>
        }
      />
      <CameraViewer
        cameras={rows.flatMap(({ cameras }) => cameras)}
        cameraId={openCameraId}
        now={now}
        onChange={setOpenCameraId}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
});
