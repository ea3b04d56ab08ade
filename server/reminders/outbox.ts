import { isNoticeRelevant, type PushChannel, type ReminderStatus } from '@dockward/core';
import { addSeconds } from 'date-fns/addSeconds';
import { sql } from 'kysely';

import {
  compareNotices,
  formatNoticeId,
  type NoticeRecord,
  type NoticeRef,
  type ReminderContext,
  type ReminderDatabase,
} from './records';
import { waitWithTimeout } from './timeout';

const NOTICES_PER_BATCH = 1_000;

/** A claimed notice is claimed again after this long unless its outcome has been saved. */
export const LEASE_SEC = 30;
const MAX_RETRY_DELAY_SEC = 30;

/** How long a run waits for a batch of sends. Slower sends continue, and a later run saves their outcomes. */
const BATCH_WAIT_MS = 1_000;
const SHUTDOWN_WAIT_MS = 5_000;

interface ClaimedNotice extends NoticeRecord {
  attemptCount: number;
  sailingId: string;
  pushToken: string | null;
  status: ReminderStatus;
}

interface Outcome extends NoticeRef {
  sentAt: Date | null;
  nextAttemptAt: Date | null;
}

export interface Outbox {
  sendPending(): Promise<void>;
  /** Waits briefly for sends in flight and saves their outcomes. */
  close(): Promise<void>;
}

/** Leases the next batch, "Time to leave" first. */
async function claimNotices(db: ReminderDatabase, now: Date): Promise<ClaimedNotice[]> {
  const { rows } = await sql<ClaimedNotice>`
    with batch as materialized (
      select reminder_id, kind, sequence from notices
      where next_attempt_at <= ${now}
      order by kind <> 'timeToLeave', next_attempt_at
      limit ${NOTICES_PER_BATCH}
      for update skip locked
    )
    update notices set next_attempt_at = ${addSeconds(now, LEASE_SEC)}, attempt_count = attempt_count + 1
    from batch join reminders on reminders.id = batch.reminder_id
    where (notices.reminder_id, notices.kind, notices.sequence) = (batch.reminder_id, batch.kind, batch.sequence)
    returning notices.reminder_id as "reminderId", notices.kind, notices.sequence, issued_at as "issuedAt", title, body,
      attempt_count as "attemptCount", sailing_id as "sailingId", push_token as "pushToken", status`.execute(db);
  return rows;
}

async function saveOutcomes(db: ReminderDatabase, outcomes: Outcome[]): Promise<void> {
  await sql`
    update notices set sent_at = "sentAt", next_attempt_at = "nextAttemptAt"
    from json_to_recordset(${JSON.stringify(outcomes)})
      as input("reminderId" text, kind text, sequence integer, "sentAt" timestamptz, "nextAttemptAt" timestamptz)
    where (reminder_id, notices.kind, notices.sequence) = ("reminderId", input.kind, input.sequence)
      and sent_at is null`.execute(db);
}

/** Sends recorded notices through `channel`, and retries each one for as long as it is relevant. */
export function createOutbox({ db, clock, log }: ReminderContext, channel: PushChannel): Outbox {
  const sendsInFlight = new Set<Promise<void>>();
  // Kept until the database accepts them, so that an outage between a send and its save does not repeat the send.
  const unsavedOutcomes: Outcome[] = [];

  async function flushOutcomes(): Promise<void> {
    const outcomes = [...unsavedOutcomes];
    if (outcomes.length === 0) return;
    await saveOutcomes(db, outcomes);
    unsavedOutcomes.splice(0, outcomes.length);

    // Only the count is logged: a vendor's error message can contain the token.
    const failureCount = outcomes.filter(({ nextAttemptAt }) => nextAttemptAt).length;
    if (failureCount > 0) log.warn({ failureCount }, 'Push sends failed and will be retried');
  }

  async function sendNotice(notice: ClaimedNotice): Promise<void> {
    const { reminderId, kind, sequence, sailingId, pushToken } = notice;
    const outcome: Outcome = { reminderId, kind, sequence, sentAt: null, nextAttemptAt: null };
    if (pushToken !== null && isNoticeRelevant(notice.status, notice, clock.now())) {
      try {
        await channel.send(pushToken, notice.title, notice.body, { sailingId, noticeId: formatNoticeId(notice) });
        outcome.sentAt = clock.now();
      } catch {
        outcome.nextAttemptAt = addSeconds(clock.now(), Math.min(2 ** notice.attemptCount, MAX_RETRY_DELAY_SEC));
      }
    }
    unsavedOutcomes.push(outcome);
  }

  function startSend(notice: ClaimedNotice): Promise<void> {
    const send = sendNotice(notice).finally(() => sendsInFlight.delete(send));
    sendsInFlight.add(send);
    return send;
  }

  return {
    async sendPending() {
      await flushOutcomes();
      let batch: ClaimedNotice[];
      do {
        batch = await claimNotices(db, clock.now());
        await waitWithTimeout(Promise.all(batch.sort(compareNotices).map(startSend)), BATCH_WAIT_MS);
        await flushOutcomes();
      } while (batch.length === NOTICES_PER_BATCH);
    },
    async close() {
      await waitWithTimeout(Promise.all(sendsInFlight), SHUTDOWN_WAIT_MS);
      await flushOutcomes().catch(() => log.warn({ count: unsavedOutcomes.length }, 'Push outcomes were not saved'));
    },
  };
}
