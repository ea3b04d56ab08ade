import { isLiveState, type Reminder } from '@dockward/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ArmAgainButton } from './ArmAgainButton';
import { EditReminderSheet } from './EditReminderSheet';
import { getSailingKey, isPast } from './reminderFields';
import { ReminderSummary } from './ReminderSummary';
import { formatNextAlert, formatSailingTime } from './reminderText';
import { SwipeToDelete } from './SwipeToDelete';
import { useDeleteReminder } from './useDeleteReminder';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useI18n } from '../../hooks/useI18n';
import { joinWithDots } from '../../i18n/join';
import { usePlacesStore } from '../../store/places';
import { useReminderSyncStore } from '../../store/reminders';
import { spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { Divider } from '../../ui/Divider';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { describeDirection } from '../sailings/sailingText';

export function ReminderCard({ reminder, now }: { reminder: Reminder; now: Date }) {
  const i18n = useI18n();
  const { t } = i18n;
  const { openSailingDetail } = useAppNavigation();
  const deleteReminder = useDeleteReminder(reminder.id);
  const place = usePlacesStore(({ places }) => places.find(({ id }) => id === reminder.placeId));
  const [isEditing, setIsEditing] = useState(false);

  const isLive = isLiveState(reminder.state);
  const updateFailure = useReminderSyncStore((state) => (isLive ? state.updateFailures[reminder.id] : undefined));
  const positionKey = updateFailure?.field === 'origin' ? 'reminders.start.earlier' : 'reminders.start.position';
  const startLabel = place?.label ?? t(reminder.placeId === null ? positionKey : 'reminders.start.stored');
  const sailing = `${formatSailingTime(i18n, reminder.scheduledDepart)}, ${describeDirection(i18n, getSailingKey(reminder).direction)}`;
  const openSailing = () => openSailingDetail(reminder.sailingId);
  const handlePress = isLive ? () => setIsEditing(true) : openSailing;

  return (
    <>
      <SwipeToDelete onDelete={deleteReminder}>
        {(isSwiping) => (
          <Card flush>
            <ReminderSummary
              reminder={reminder}
              updateFailure={updateFailure}
              now={now}
              onPress={isSwiping ? undefined : handlePress}
            />
            <Divider />
            <Row style={styles.footer}>
              <Column fill style={styles.footerContent}>
                {isLive && (
                  <Column style={styles.settings}>
                    <Text variant="captionStrong">
                      {joinWithDots(
                        formatNextAlert(i18n, reminder),
                        t('reminders.leadShort', { minutes: reminder.leadMin }),
                      )}
                    </Text>
                    <Text variant="caption" color="muted">
                      {joinWithDots(t(`sailings.mode.${reminder.mode}`), startLabel)}
                    </Text>
                  </Column>
                )}
                {isPast(reminder, now) && <ArmAgainButton reminder={reminder} now={now} />}
                {!isLive && !isPast(reminder, now) && (
                  <Button
                    variant="text"
                    icon="directions-boat"
                    label={t('reminders.findAnother')}
                    onPress={openSailing}
                  />
                )}
              </Column>
              {isLive && (
                <IconButton
                  icon="directions-boat"
                  label={`${t('reminders.openSailing')}: ${sailing}`}
                  onPress={openSailing}
                />
              )}
              <IconButton
                icon="delete-outline"
                color="muted"
                label={`${t('reminders.delete')}: ${sailing}`}
                onPress={deleteReminder}
              />
            </Row>
          </Card>
        )}
      </SwipeToDelete>
      {isEditing && <EditReminderSheet reminder={reminder} onClose={() => setIsEditing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { columnGap: 0, paddingLeft: spacing.sm, paddingRight: spacing.xs },
  footerContent: { alignItems: 'flex-start' },
  settings: { maxWidth: '100%', padding: spacing.sm },
});
