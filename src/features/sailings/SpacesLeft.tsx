import type { FillTrend, Sailing } from '@dockward/core';

import { formatSpaces, getFillTrend, getStaleCountTime } from './sailingText';
import { useI18n } from '../../hooks/useI18n';
import { Icon, type IconName } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

const TREND_ICONS: Record<FillTrend, IconName> = { steady: 'east', filling: 'south-east', fillingFast: 'south' };

/** The drive-up spaces left on `sailing`, with an arrow for the fill trend. A stale count is muted and shows its age. */
export function SpacesLeft({ sailing, now }: { sailing: Sailing; now: Date }) {
  const label = formatSpaces(useI18n(), sailing, now);
  if (sailing.driveUpSpacesLeft === null || getStaleCountTime(sailing, now))
    return (
      <Text variant="caption" color="muted">
        {label}
      </Text>
    );

  const trend = getFillTrend(sailing, now);
  return (
    <Row gap="xs">
      <Text variant="captionStrong" color={sailing.driveUpSpacesLeft > 0 ? 'text' : 'danger'}>
        {label}
      </Text>
      {trend && <Icon name={TREND_ICONS[trend]} size={16} color={trend === 'steady' ? 'muted' : 'warning'} />}
    </Row>
  );
}
