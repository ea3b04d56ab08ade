import { isStale, type Vessel } from '@dockward/core';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { CrossingProgress } from './CrossingProgress';
import { NextSailingButton } from './NextSailingButton';
import { MAX_CARD_HEIGHT_RATIO } from './useCameraPadding';
import { VesselReadouts } from './VesselReadouts';
import { getCrossingProgress, getVesselStatus, isTracked, type VesselStatus } from './vesselState';
import { formatLateness, formatRouteName } from './vesselText';
import { useI18n } from '../../hooks/useI18n';
import { spacing } from '../../theme/tokens';
import { Badge, type BadgeProps } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { IconButton } from '../../ui/IconButton';
import { InlineNote } from '../../ui/InlineNote';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

const STATUS_BADGES: Record<VesselStatus, Omit<BadgeProps, 'label'>> = {
  underway: { tone: 'accent', icon: 'waves' },
  docked: { tone: 'muted', icon: 'anchor' },
  outOfService: { tone: 'muted', icon: 'block' },
  stale: { tone: 'muted', icon: 'gps-off' },
};

interface Props {
  vessel: Vessel;
  now: Date;
  onClose(): void;
}

export function VesselCard({ vessel, now, onClose }: Props) {
  const i18n = useI18n();
  const { t, formatAge } = i18n;
  const maxHeight = useWindowDimensions().height * MAX_CARD_HEIGHT_RATIO;
  const { departingTerminalName, arrivingTerminalName, nextSailingId } = vessel;
  const status = getVesselStatus(vessel, now);
  const lateness = formatLateness(vessel, now, i18n);
  return (
    <Card flush role="group" aria-label={vessel.name} style={[styles.card, { maxHeight }]}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <Row style={styles.header}>
          <Column fill>
            <Row wrap>
              <Text variant="title" role="heading">
                {vessel.name}
              </Text>
              {lateness ? (
                <Badge tone="warning" icon="schedule" label={lateness} />
              ) : (
                <Badge {...STATUS_BADGES[status]} label={t(`fleet.status.${status}`)} />
              )}
            </Row>
            <Text variant="caption" color="muted">
              {formatRouteName(vessel, i18n)}
            </Text>
          </Column>
          <IconButton icon="close" color="muted" label={t('common.close')} onPress={onClose} />
        </Row>
        {isTracked(vessel, now) && departingTerminalName && arrivingTerminalName ? (
          <CrossingProgress
            from={departingTerminalName}
            to={arrivingTerminalName}
            progress={getCrossingProgress(vessel, now)}
          />
        ) : null}
        {isStale(vessel.updatedAt, now) && (
          <InlineNote
            tone="warning"
            icon="history"
            label={t('fleet.activity.lastSeen', { age: formatAge(vessel.updatedAt, now) })}
          />
        )}
        <VesselReadouts vessel={vessel} now={now} />
        {nextSailingId ? <NextSailingButton sailingId={nextSailingId} /> : null}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1 },
  content: { padding: spacing.md, gap: spacing.md },
  header: { alignItems: 'flex-start', marginRight: -spacing.sm },
});
