import { filterUpcoming, isPastSailing, type Sailing } from '@dockward/core';
import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SailingRow } from './SailingRow';
import { useI18n } from '../../hooks/useI18n';
import { useIsFirstFrame } from '../../hooks/useIsFirstFrame';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useRefetchTravel } from '../../hooks/useRefetchTravel';
import type { Schedule } from '../../hooks/useSchedule';
import { useTravelMode } from '../../hooks/useTravelMode';
import { spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Column';
import { EmptyState } from '../../ui/EmptyState';
import { Row } from '../../ui/Row';
import { Skeleton } from '../../ui/Skeleton';
import { getCandidateSailings } from '../odds/useFirstLikelyPlan';

interface Props {
  sailings: Sailing[];
  schedule: Schedule;
  now: Date;
  header: ReactNode;
  selectedId?: string;
  onSelect(sailingId: string): void;
  onReverse(): void;
  /** Undefined on the last day of the date picker. */
  onShowNextDay?(): void;
}

/** One day's sailings in one direction. Past sailings are collapsed, so the list opens at the next boat. */
export function SailingList({
  sailings,
  schedule,
  now,
  header,
  selectedId,
  onSelect,
  onReverse,
  onShowNextDay,
}: Props) {
  const { t } = useI18n();
  const mode = useTravelMode();
  const refetchTravel = useRefetchTravel();
  const pullToRefresh = usePullToRefresh(() =>
    Promise.all([schedule.refetch(), refetchTravel(getCandidateSailings(filterUpcoming(sailings, now), mode))]),
  );
  const [showsPast, setShowsPast] = useState(false);
  const visibleSailings = showsPast ? sailings : sailings.filter((sailing) => !isPastSailing(sailing, now));
  const hiddenCount = sailings.length - visibleSailings.length;
  const isFirstFrame = useIsFirstFrame();

  function renderEmpty() {
    if (!schedule.data) return schedule.errorCode ? null : <Skeleton height={92} count={5} />;
    return (
      <EmptyState
        icon="bedtime"
        title={t(hiddenCount > 0 ? 'sailings.noneLeft' : 'sailings.none')}
        body={t('sailings.noneHint')}
      >
        {onShowNextDay && <Button label={t('sailings.showNextDay')} onPress={onShowNextDay} />}
      </EmptyState>
    );
  }

  function renderRow(sailing: Sailing) {
    return (
      <SailingRow
        sailing={sailing}
        schedule={schedule}
        now={now}
        selected={sailing.id === selectedId}
        onPress={onSelect}
      />
    );
  }

  const controls = (
    <Column gap="sm" style={styles.header}>
      {header}
      <Row wrap spread>
        {hiddenCount > 0 && (
          <Button
            variant="text"
            icon="history"
            label={t('sailings.showEarlier', { count: hiddenCount })}
            onPress={() => setShowsPast(true)}
          />
        )}
        <Button variant="text" icon="swap-horiz" label={t('sailings.reverse')} onPress={onReverse} />
      </Row>
    </Column>
  );

  // FlashList mounts in several synchronous layout passes, so the first frame is a static copy of its top.
  if (isFirstFrame) {
    const [firstSailing] = visibleSailings;
    return (
      <Column style={[styles.content, styles.inert]}>
        {controls}
        {firstSailing ? renderRow(firstSailing) : renderEmpty()}
      </Column>
    );
  }

  return (
    <FlashList
      {...pullToRefresh}
      data={visibleSailings}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => renderRow(item)}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={controls}
      ListEmptyComponent={renderEmpty()}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  inert: { pointerEvents: 'none' },
  header: { paddingBottom: spacing.xs },
});
