import { filterUpcoming, isPastSailing, type Sailing } from '@dockward/core';
import { FlashList } from '@shopify/flash-list';
import { Fragment, type ReactNode, useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SailingRow } from './SailingRow';
import { useI18n } from '../../hooks/useI18n';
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

/** These rows render in the list header. FlashList needs several layout passes for its items, so those wait a frame. */
const LEADING_ROW_COUNT = 2;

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
  const isFirstFrame = useDeferredValue(false, true);
  const hiddenCount = sailings.length - visibleSailings.length;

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

  return (
    <FlashList
      {...pullToRefresh}
      data={isFirstFrame ? [] : visibleSailings.slice(LEADING_ROW_COUNT)}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => renderRow(item)}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          {controls}
          {visibleSailings.length > 0
            ? visibleSailings
                .slice(0, LEADING_ROW_COUNT)
                .map((sailing) => <Fragment key={sailing.id}>{renderRow(sailing)}</Fragment>)
            : renderEmpty()}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { paddingBottom: spacing.xs },
});
