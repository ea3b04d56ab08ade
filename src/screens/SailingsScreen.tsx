import { directionById, filterUpcoming, oppositeOf, planningDates, shiftDate } from '@dockward/core';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SailingDetail } from '../features/detail/SailingDetail';
import { FavoriteButton } from '../features/routes/FavoriteButton';
import { Bulletins } from '../features/sailings/Bulletins';
import { DatePicker } from '../features/sailings/DatePicker';
import { SailingList } from '../features/sailings/SailingList';
import { describeDirection, formatDirection } from '../features/sailings/sailingText';
import { ScheduleErrors } from '../features/sailings/ScheduleErrors';
import { TravelModeControl } from '../features/sailings/TravelModeControl';
import { TravelNotice } from '../features/sailings/TravelNotice';
import { useI18n } from '../hooks/useI18n';
import { useIsWide } from '../hooks/useIsWide';
import { useNow, useServiceDate } from '../hooks/useNow';
import { getDirectionSailings, useSchedule } from '../hooks/useSchedule';
import { useTravelMode } from '../hooks/useTravelMode';
import type { RoutesStackParams } from '../lib/screenParams';
import { setTravelMode } from '../store/trip';
import { Column } from '../ui/Column';
import { Screen } from '../ui/Screen';

export function SailingsScreen({ route, navigation }: NativeStackScreenProps<RoutesStackParams, 'Sailings'>) {
  const i18n = useI18n();
  const now = useNow();
  const today = useServiceDate(now);
  const mode = useTravelMode();
  const isWide = useIsWide();
  const [selectedDate, setSelectedDate] = useState(today);
  const [selectedId, setSelectedId] = useState<string>();

  const direction = directionById(route.params.directionId);
  const dates = planningDates(today);
  const date = dates.includes(selectedDate) ? selectedDate : today;
  const nextDate = shiftDate(date, 1);
  const schedule = useSchedule({ route: direction.routeId, date }, now);
  const sailings = getDirectionSailings(schedule, direction);
  const [nextSailing] = filterUpcoming(sailings, now);
  const detailSailing = isWide ? (sailings.find(({ id }) => id === selectedId) ?? nextSailing) : undefined;

  const header = (
    <>
      <DatePicker dates={dates} value={date} now={now} onChange={setSelectedDate} />
      <TravelModeControl value={mode} onChange={setTravelMode} />
      <ScheduleErrors schedule={schedule} />
      {nextSailing && <TravelNotice sailing={nextSailing} schedule={schedule} now={now} />}
      <Bulletins bulletins={schedule.data?.bulletins} now={now} />
    </>
  );

  return (
    <Screen
      showBack
      fullWidth={isWide}
      title={formatDirection(direction)}
      accessibilityTitle={describeDirection(i18n, direction)}
      asOf={schedule.fetchedAt}
      actions={<FavoriteButton direction={direction} />}
    >
      <View style={styles.panes}>
        <Column fill>
          <SailingList
            sailings={sailings}
            schedule={schedule}
            now={now}
            header={header}
            selectedId={detailSailing?.id}
            onSelect={isWide ? setSelectedId : (sailingId) => navigation.navigate('SailingDetail', { sailingId })}
            onReverse={() => navigation.setParams({ directionId: oppositeOf(direction).id })}
            onShowNextDay={dates.includes(nextDate) ? () => setSelectedDate(nextDate) : undefined}
          />
        </Column>
        {detailSailing && (
          <Column fill>
            <SailingDetail sailingId={detailSailing.id} schedule={schedule} isPane />
          </Column>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ panes: { flex: 1, flexDirection: 'row' } });
