import {
  directionOf,
  type FillHistory,
  getVisibleForecast,
  landfall,
  type Sailing,
  type TravelMode,
} from '@dockward/core';

import { useI18n } from '../../hooks/useI18n';
import type { I18n } from '../../i18n/i18n';
import { Card } from '../../ui/Card';
import { FactRow } from '../../ui/FactRow';

interface Props {
  sailing: Sailing;
  /** The service date of `sailing`. */
  date: string;
  mode: TravelMode;
  now: Date;
}

function formatFillHistory(
  { t, formatWeekday }: I18n,
  { days, filledDays, minutesBefore }: FillHistory,
  date: string,
): string {
  const values = { days, filledDays, weekdays: formatWeekday(date, 'plural') };
  if (filledDays === 0) return t('odds.history.never', values);
  return minutesBefore && minutesBefore > 0
    ? t('odds.history.filledBefore', { ...values, minutes: minutesBefore })
    : t('odds.history.filled', values);
}

/** The delay forecast, fill history, reason for a missing count, and arrival time of `sailing`. */
export function SailingFacts({ sailing, date, mode, now }: Props) {
  const i18n = useI18n();
  const { t, formatTime, formatDuration } = i18n;
  const { from, to } = directionOf(sailing);
  const forecast = getVisibleForecast(sailing, now);
  const needsSpace = mode === 'drive' && sailing.takesCars;
  return (
    <Card>
      {forecast && (
        <FactRow
          icon="insights"
          title={t('sailings.forecast', { minutes: forecast.minutes })}
          detail={t('odds.forecastDetail', { low: Math.max(0, forecast.lowMin), high: forecast.highMin })}
        />
      )}
      {needsSpace && sailing.fillHistory && (
        <FactRow icon="event-repeat" title={formatFillHistory(i18n, sailing.fillHistory, date)} />
      )}
      {needsSpace && sailing.spaceGap && (
        <FactRow
          icon="timelapse"
          title={t(`odds.spaceGap.${sailing.spaceGap}.title`, { terminal: from.shortName })}
          detail={t(`odds.spaceGap.${sailing.spaceGap}.detail`)}
        />
      )}
      <FactRow
        icon="directions-boat"
        title={t('odds.arrives', { terminal: to.shortName, time: formatTime(landfall(sailing)) })}
        detail={sailing.note ?? t('odds.crossing', { duration: formatDuration(sailing.crossingMin) })}
      />
    </Card>
  );
}
