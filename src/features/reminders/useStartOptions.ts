import { coarsen, type Point, type Reminder } from '@dockward/core';

import { getReminderOrigin } from './reminderFields';
import { useI18n } from '../../hooks/useI18n';
import { useStartPoint } from '../../hooks/useStartPoint';
import { useLocationStore } from '../../store/location';
import { usePlacesStore } from '../../store/places';
import { useRemindersStore } from '../../store/reminders';

export interface StartOption {
  value: string;
  label: string;
  /** Null for the device position. */
  placeId: string | null;
  origin: Point;
}

function createOption(placeId: string | null, label: string, origin: Point): StartOption {
  return { value: placeId === null ? 'position' : `place:${placeId}`, label, placeId, origin };
}

/** The choices for "Leaving from". The default is the start of `reminder`, the direction's last, or the app's current. */
export function useStartOptions(
  directionId: string,
  reminder?: Reminder,
): { options: StartOption[]; defaultOption?: StartOption } {
  const { t } = useI18n();
  const deviceOrigin = useLocationStore((state) => state.origin);
  const isUnavailable = useLocationStore((state) => state.isUnavailable);
  const places = usePlacesStore((state) => state.places);
  const lastPlaceId = useRemindersStore((state) => state.defaultsByDirection[directionId]?.placeId);
  const currentPlaceId = useStartPoint()?.place?.id ?? null;

  const options = places.map((place) => createOption(place.id, place.label, coarsen(place)));
  const deviceLabel = t(isUnavailable ? 'reminders.start.lastKnown' : 'reminders.start.position');
  if (deviceOrigin) options.unshift(createOption(null, deviceLabel, deviceOrigin));
  const findOption = (placeId: string | null | undefined) => options.find((option) => option.placeId === placeId);

  // A reminder keeps its own coordinates after its place is deleted or location is turned off.
  const storedOrigin = reminder && getReminderOrigin(reminder);
  if (storedOrigin && !findOption(reminder.placeId)) {
    options.unshift(createOption(reminder.placeId, t('reminders.start.stored'), storedOrigin));
  }

  const defaultOption =
    findOption(reminder?.placeId) ?? findOption(lastPlaceId) ?? findOption(currentPlaceId) ?? options[0];
  return { options, defaultOption };
}
