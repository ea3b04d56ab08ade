import { type NavigationProp, useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { formatDepartureTime } from './departureDay';
import { FavoriteButton } from './FavoriteButton';
import type { DirectionSummary } from './useDirectionSummaries';
import { useI18n } from '../../hooks/useI18n';
import { joinAsSentence } from '../../i18n/join';
import type { RoutesStackParams } from '../../lib/screenParams';
import { useConnectionStore } from '../../store/connection';
import { spacing } from '../../theme/tokens';
import { Badge } from '../../ui/Badge';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { TouchTarget } from '../../ui/TouchTarget';
import { describeDirection, formatDirection, formatSpaces, getStatusBadge } from '../sailings/sailingText';
import { SpacesLeft } from '../sailings/SpacesLeft';

/** A direction with its next sailing, delay badge and spaces left. */
export function DirectionRow({
  summary: { direction, schedule, upcoming },
  now,
}: {
  summary: DirectionSummary;
  now: Date;
}) {
  const i18n = useI18n();
  const { t } = i18n;
  const zone = useConnectionStore((state) => state.zone);
  const navigation = useNavigation<NavigationProp<RoutesStackParams>>();
  const [nextSailing] = upcoming;
  const badge = nextSailing && getStatusBadge(i18n, nextSailing, now);

  function formatStatus(): string {
    if (nextSailing)
      return t('routes.next', { time: formatDepartureTime(i18n, nextSailing.scheduledDepart, now, zone) });
    if (schedule.data) return t('sailings.noneLeft');
    return t(schedule.errorCode ? 'routes.noTimetable' : 'routes.loading');
  }

  return (
    <Row style={styles.row}>
      <TouchTarget
        aria-label={joinAsSentence(
          describeDirection(i18n, direction),
          formatStatus(),
          badge?.label,
          nextSailing && formatSpaces(i18n, nextSailing, now),
        )}
        onPress={() => navigation.navigate('Sailings', { directionId: direction.id })}
        style={styles.content}
      >
        <Text variant="strong">{formatDirection(direction)}</Text>
        <Row wrap gap="md" style={styles.status}>
          <Text variant={nextSailing ? 'captionStrong' : 'caption'} color={nextSailing ? 'accent' : 'muted'}>
            {formatStatus()}
          </Text>
          {nextSailing && <SpacesLeft sailing={nextSailing} now={now} />}
          {badge && <Badge {...badge} icon={undefined} />}
        </Row>
      </TouchTarget>
      <FavoriteButton direction={direction} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.xs, columnGap: 0 },
  content: { flex: 1, paddingLeft: spacing.lg, paddingVertical: 10 },
  status: { minHeight: 24, alignContent: 'center' },
});
