import { planningDates } from '@dockward/core';
import { StyleSheet, View } from 'react-native';

import { useI18n } from '../../hooks/useI18n';
import { spacing } from '../../theme/tokens';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';

export function DatePicker({ today, value, onChange }: { today: string; value: string; onChange(date: string): void }) {
  const { t, formatWeekday, formatMonthDay } = useI18n();
  return (
    <View style={styles.edgeToEdge}>
      <ChipRow label={t('sailings.day')}>
        {planningDates(today).map((date) => (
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
