import { doorToTerminalMin, type TransitOption } from '@dockward/core';

import { LegList } from './LegList';
import { describeOption, formatOptionFacts, getSpareBadge } from './transitText';
import { useI18n } from '../../hooks/useI18n';
import { joinWithDots } from '../../i18n/join';
import { createThemedStyles } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { Divider } from '../../ui/Divider';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { TouchTarget } from '../../ui/TouchTarget';

interface Props {
  option: TransitOption;
  /** The walk-on cutoff. */
  deadline: Date;
  checked: boolean;
  onPress(): void;
}

/** One transit option and its legs, as a radio button. */
export function OptionCard({ option, deadline, checked, onPress }: Props) {
  const i18n = useI18n();
  const styles = useStyles();
  const { formatTime, formatDuration } = i18n;
  return (
    <TouchTarget
      role="radio"
      aria-checked={checked}
      aria-label={describeOption(i18n, option, deadline)}
      onPress={onPress}
    >
      <Card importantForAccessibility="no-hide-descendants" style={checked && styles.checked}>
        <Row gap="md" style={styles.header}>
          <Column fill gap="xs">
            <Text variant="numeral">{`${formatTime(option.departAt)} – ${formatTime(option.arriveAt)}`}</Text>
            <Text variant="caption" color="muted">
              {joinWithDots(formatDuration(doorToTerminalMin(option)), ...formatOptionFacts(i18n, option))}
            </Text>
            <Row>
              <Badge {...getSpareBadge(i18n, option, deadline)} />
            </Row>
          </Column>
          <Icon
            name={checked ? 'radio-button-checked' : 'radio-button-unchecked'}
            size={26}
            color={checked ? 'accent' : 'muted'}
          />
        </Row>
        <Divider />
        <LegList legs={option.legs} />
      </Card>
    </TouchTarget>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { alignItems: 'flex-start' },
  // The padding absorbs the wider border, so selecting a card does not move its content.
  checked: { borderColor: colors.accent, borderWidth: 2, padding: spacing.lg - 1 },
}));
