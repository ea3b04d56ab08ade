import Slider from '@react-native-community/slider';

import { Column } from './Column';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';
import { useI18n } from '../hooks/useI18n';
import { useTheme } from '../theme/theme';
import { MIN_TARGET_SIZE } from '../theme/tokens';

interface Props {
  label: string;
  value: number;
  max: number;
  onChange(minutes: number): void;
}

/** A slider from 0 to `max` whole minutes, with decrement and increment buttons. */
export function MinutesSlider({ label, value, max, onChange }: Props) {
  const { t } = useI18n();
  const { colors } = useTheme();
  const valueText = t('common.minutes', { minutes: value });
  const name = label.toLowerCase();
  return (
    <Column>
      <Row spread wrap>
        <Text variant="strong">{label}</Text>
        <Text variant="numeral">{valueText}</Text>
      </Row>
      <Row gap="xs">
        <IconButton
          icon="remove-circle-outline"
          label={t('common.decrease', { name })}
          disabled={value <= 0}
          onPress={() => onChange(value - 1)}
        />
        <Slider
          accessibilityLabel={label}
          accessibilityUnits={t('common.minutesUnit')}
          accessibilityIncrements={Array.from({ length: max + 1 }, (_, minutes) => String(minutes))}
          aria-valuemin={0}
          aria-valuemax={max}
          aria-valuenow={value}
          aria-valuetext={valueText}
          minimumValue={0}
          maximumValue={max}
          step={1}
          value={value}
          onValueChange={onChange}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.accent}
          style={{ flex: 1, height: MIN_TARGET_SIZE }}
        />
        <IconButton
          icon="add-circle-outline"
          label={t('common.increase', { name })}
          disabled={value >= max}
          onPress={() => onChange(value + 1)}
        />
      </Row>
    </Column>
  );
}
