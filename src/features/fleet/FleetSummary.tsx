import { isStale } from '@dockward/core';

import type { LiveMap } from './useLiveMap';
import { isLate } from './vesselState';
import { useI18n } from '../../hooks/useI18n';
import { Badge } from '../../ui/Badge';
import { Column } from '../../ui/Column';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

/** How many of the filtered vessels are in service and how many are late, with the age of the positions. */
export function FleetSummary({ map: { feed, vessels, now } }: { map: LiveMap }) {
  const { t, formatAge } = useI18n();
  const fetchedAt = feed.data?.source.fetchedAt;
  if (!fetchedAt) {
    return (
      <Text variant="captionStrong" color="muted">
        {t(feed.errorCode ? 'fleet.summary.noPositions' : 'fleet.summary.loading')}
      </Text>
    );
  }
  const inServiceCount = vessels.filter(({ inService }) => inService).length;
  const lateCount = vessels.filter((vessel) => isLate(vessel, now)).length;
  return (
    <Column accessible>
      <Row wrap>
        <Text variant="strong">{t('fleet.summary.inService', { count: inServiceCount })}</Text>
        {lateCount > 0 && (
          <Badge tone="warning" icon="schedule" label={t('fleet.summary.late', { count: lateCount })} />
        )}
      </Row>
      <Text variant="caption" color={isStale(fetchedAt, now) ? 'warning' : 'muted'}>
        {t('fleet.summary.updated', { age: formatAge(fetchedAt, now) })}
      </Text>
    </Column>
  );
}
