import type { Vessel } from '@dockward/core';

import { HullIcon } from './HullIcon';
import { formatActivity, formatLateness } from './vesselText';
import { useI18n } from '../../hooks/useI18n';
import { joinAsSentence } from '../../i18n/join';
import { createThemedStyles } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { Badge } from '../../ui/Badge';
import { Column } from '../../ui/Column';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { TouchTarget } from '../../ui/TouchTarget';

interface Props {
  vessel: Vessel;
  now: Date;
  isSelected: boolean;
  onPress(): void;
}

export function VesselRow({ vessel, now, isSelected, onPress }: Props) {
  const i18n = useI18n();
  const styles = useStyles();
  const activity = formatActivity(vessel, now, i18n);
  const lateness = formatLateness(vessel, now, i18n);
  return (
    <TouchTarget
      aria-label={joinAsSentence(vessel.name, activity, lateness)}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      <HullIcon vessel={vessel} now={now} />
      <Column fill>
        <Row wrap spread>
          <Text variant="strong">{vessel.name}</Text>
          {lateness ? <Badge tone="warning" icon="schedule" label={lateness} /> : null}
        </Row>
        <Text variant="caption" color="muted">
          {activity}
        </Text>
      </Column>
    </TouchTarget>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 60,
    padding: spacing.sm,
    paddingRight: spacing.md,
  },
  selected: { backgroundColor: colors.accentSoft },
}));
