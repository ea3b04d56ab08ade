import { StyleSheet, View } from 'react-native';

import { useI18n } from '../../hooks/useI18n';
import { useIsFirstFrame } from '../../hooks/useIsFirstFrame';
import { useCalendarDate } from '../../hooks/useNow';
import { spacing } from '../../theme/tokens';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';

interface Props {
  /** Service dates, as YYYY-MM-DD. */
  dates: string[];
  value: string;
  now: Date;
  onChange(date: string): void;
}

export function DatePicker({ dates, value, now, onChange }: Props) {
  const { t, formatWeekday, formatMonthDay } = useI18n();
  const today = useCalendarDate(now);
  const renderedDates = useIsFirstFrame() ? dates.slice(0, 1) : dates;
  return (
    <View style={styles.edgeToEdge}>
      <ChipRow label={t('sailings.day')}>
        {renderedDates.map((date) => (
          <Chip
            key={date}
            label={date === today ? t('common.today') : formatWeekday(date)}
            detail={formatMonthDay(date)}
            checked={date === value}
            onPress={() => onChange(date)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ edgeToEdge: { marginHorizontal: -spacing.lg } });
