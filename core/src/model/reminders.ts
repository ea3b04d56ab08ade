import { z } from 'zod';

import { Latitude, Longitude } from '../geo';
import { epochMs, IsoTime } from '../time';
import { BufferMin, Language, TravelMode } from './rider';
import { parseSailingId } from './sailings';
import { TransitOption } from './transit';

export const DEFAULT_LEAD_MIN = 5;
export const MAX_LEAD_MIN = 30;
export const MAX_LIVE_REMINDERS = 10;
export const MAX_PUSHES_PER_DAY = 20;

export const LeadMin = z.int(`expected whole minutes from 0 to ${MAX_LEAD_MIN}`).min(0).max(MAX_LEAD_MIN);

export const ReminderState = z.enum(['armed', 'notified', 'changed', 'expired', 'cancelled']);
export type ReminderState = z.infer<typeof ReminderState>;

/** Live reminders count toward `MAX_LIVE_REMINDERS`. */
export function isLiveState(state: ReminderState): boolean {
  return state !== 'expired' && state !== 'cancelled';
}

/** `restored` reports a reversed cancellation, and `cancelledAgain` a cancellation after that. */
export const NoticeKind = z.enum([
  'timeToLeave',
  'windowChanged',
  'leaveEarly',
  'cancelled',
  'restored',
  'cancelledAgain',
]);
export type NoticeKind = z.infer<typeof NoticeKind>;

export const Notice = z.object({
  /** The same before and after the notice is recorded. */
  id: z.string(),
  kind: NoticeKind,
  /** `upcoming` is projected and may still move; `issued` is recorded; `obsolete` is recorded and must not be shown. */
  status: z.enum(['upcoming', 'issued', 'obsolete']),
  dueAt: IsoTime,
  title: z.string(),
  body: z.string(),
});
export type Notice = z.infer<typeof Notice>;

/** Why a trip that could be planned at arming no longer can. The last known leave-by is kept, with odds of 0. */
export const TripObstacle = z.enum(['noConnection', 'noCars']);
export type TripObstacle = z.infer<typeof TripObstacle>;

export const Reminder = z.object({
  id: z.string(),
  sailingId: z.string().refine((id) => parseSailingId(id) !== undefined),
  mode: TravelMode,
  placeId: z.string().nullable(),
  /** The origin and `pushToken` are erased once the sailing has left. */
  originLat: Latitude.nullable(),
  originLon: Longitude.nullable(),
  leadMin: z.int(),
  bufferMin: z.int(),
  transitOptionId: z.string().nullable(),
  language: Language,
  hour12: z.boolean(),
  /** Null when the phone schedules the notices locally. */
  pushToken: z.string().nullable(),
  state: ReminderState,
  createdAt: IsoTime,
  /** The leave-by that the rider was last told. */
  lastLeaveBy: IsoTime,
  /** The current leave-by. */
  leaveBy: IsoTime,
  leaveEarlyAt: IsoTime.nullable(),
  scheduledDepart: IsoTime,
  delayMin: z.int(),
  percent: z.int(),
  timeOnly: z.boolean(),
  obstacle: TripObstacle.nullable(),
  /** The time of the oldest input to `leaveBy` and `percent`, if that is no longer live. */
  staleSince: IsoTime.nullable(),
  /** Ordered by `dueAt`. */
  notices: z.array(Notice),
});
export type Reminder = z.infer<typeof Reminder>;

export const RemindersReply = z.object({ reminders: z.array(Reminder) });
export type RemindersReply = z.infer<typeof RemindersReply>;

/** Excludes control characters and lone surrogates, which PostgreSQL cannot store as text. */
const PrintableText = z.string().regex(/^[^\p{Cc}\p{Cs}]*$/u, 'expected printable text');

const ChosenOption = TransitOption.extend({
  line: PrintableText.max(200),
  legs: TransitOption.shape.legs.default([]),
}).refine(
  ({ departAt, arriveAt }) => epochMs(departAt) <= epochMs(arriveAt),
  'expected departAt to be no later than arriveAt',
);

const EditableFields = z.object({
  placeId: PrintableText.min(1).max(100).nullable(),
  originLat: Latitude,
  originLon: Longitude,
  leadMin: LeadMin,
  bufferMin: BufferMin,
  /** The option chosen from `/transit`, or null to follow the default. */
  transitOption: ChosenOption.nullable(),
  language: Language,
  hour12: z.boolean(),
});

export const ReminderRequest = EditableFields.extend({
  sailingId: PrintableText.min(1).max(100),
  mode: TravelMode,
  pushToken: PrintableText.min(1).max(4096).nullable(),
}).partial({ placeId: true, bufferMin: true, pushToken: true, transitOption: true, language: true, hour12: true });
export type ReminderRequest = z.infer<typeof ReminderRequest>;

export const ReminderPatch = EditableFields.partial()
  .refine((patch) => Object.keys(patch).length > 0, 'expected a field to change, such as leadMin')
  .refine(
    ({ originLat, originLon }) => (originLat === undefined) === (originLon === undefined),
    'expected originLat and originLon together',
  );
export type ReminderPatch = z.infer<typeof ReminderPatch>;
