import type { Language, NoticeKey, NoticeKind, Point, ReminderStatus, TransitOption, TravelMode } from '@dockward/core';
import type { Generated, JSONColumnType, Kysely } from 'kysely';

import type { DriveTimes } from '../drive';
import type { SailingBoard } from '../sailings';
import type { Base } from '../subject';
import type { TransitPlanner } from '../transit';

export interface ReminderSettings {
  mode: TravelMode;
  placeId: string | null;
  /** Null once the reminder has ended. */
  origin: Point | null;
  transitOption: TransitOption | null;
  leadMin: number;
  bufferMin: number;
  language: Language;
  hour12: boolean;
  pushToken: string | null;
}

export interface ReminderRecord extends ReminderSettings {
  id: string;
  deviceId: string;
  sailingId: string;
  createdAt: Date;
  status: ReminderStatus;
  endedAt: Date | null;
}

export interface DeviceRecord {
  id: string;
  /** The service date that `pushCount` applies to. */
  pushDate: string;
  pushCount: number;
  reminders: ReminderRecord[];
}

export interface NoticeRef extends NoticeKey {
  reminderId: string;
}

export interface NoticeRecord extends NoticeRef {
  issuedAt: Date;
  title: string;
  body: string;
}

export function formatNoticeId({ reminderId, kind, sequence }: NoticeRef): string {
  return `${reminderId}:${kind}:${sequence}`;
}

/** Oldest first. Of notices issued together, "Time to leave" is last, so that it ends up on top of a lock screen. */
export function compareNotices(a: NoticeRecord, b: NoticeRecord): number {
  return (
    a.issuedAt.getTime() - b.issuedAt.getTime() || Number(a.kind === 'timeToLeave') - Number(b.kind === 'timeToLeave')
  );
}

export type ReminderTables = {
  devices: { id: string; push_date: string; push_count: number };
  reminders: {
    id: string;
    device_id: string;
    sailing_id: string;
    created_at: Date;
    mode: TravelMode;
    place_id: string | null;
    origin_lat: number | null;
    origin_lon: number | null;
    transit_option: JSONColumnType<TransitOption | null, string | null, string | null>;
    lead_min: number;
    buffer_min: number;
    language: Language;
    hour12: boolean;
    push_token: string | null;
    status: JSONColumnType<ReminderStatus>;
    due_at: Date | null;
    ended_at: Date | null;
  };
  notices: {
    reminder_id: string;
    kind: NoticeKind;
    sequence: number;
    issued_at: Date;
    title: string;
    body: string;
    next_attempt_at: Date | null;
    attempt_count: Generated<number>;
    sent_at: Date | null;
  };
};

export type ReminderDatabase = Kysely<ReminderTables>;

export interface ReminderSources {
  board: SailingBoard;
  driveTimes: DriveTimes;
  transit: TransitPlanner;
}

export interface ReminderContext extends ReminderSources, Omit<Base, 'db'> {
  db: ReminderDatabase;
  hasPushChannel: boolean;
}
