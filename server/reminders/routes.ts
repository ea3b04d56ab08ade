import { hash } from 'node:crypto';

import { Refusal, Reminder, ReminderPatch, ReminderRequest, RemindersReply } from '@dockward/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { armReminder, deleteReminder, eraseDevice, listReminders, updateReminder } from './commands';
import type { ReminderContext } from './records';
import type { Api } from '../http/api';
import { INSTALL_SECRET_SECURITY } from '../http/openApi';

const IdParams = z.object({ id: z.string() });
const NoContent = z.undefined();
const DeviceQuery = z.object({
  device: z
    .string('expected the SHA-256 of the install secret, in hex')
    .trim()
    .toLowerCase()
    .regex(/^[0-9a-f]{64}$/),
});

/** Returns the caller's device id: the SHA-256 of its bearer secret. `claimedDeviceId`, if given, must equal it. */
function authenticateDevice(request: Pick<FastifyRequest, 'headers'>, claimedDeviceId?: string): string {
  const secret = /^Bearer +([0-9a-f]{64})$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!secret)
    throw new Refusal('unauthorized', 'Send "Authorization: Bearer" with the install secret: 64 hex digits.');

  const deviceId = hash('sha256', secret);
  if (claimedDeviceId !== undefined && claimedDeviceId !== deviceId) {
    throw new Refusal('unauthorized', 'device is not the SHA-256 of the install secret.');
  }
  return deviceId;
}

/** Runs after the rate limit and before the body is parsed, so that an unauthenticated request gets 401 whatever its body. */
async function preParsing(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  reply.header('cache-control', 'no-store');
  authenticateDevice(request);
}

export function registerReminderRoutes(api: Api, context: ReminderContext): void {
  const security = INSTALL_SECRET_SECURITY;

  api.post(
    '/reminders',
    { preParsing, schema: { security, body: ReminderRequest, response: { 200: Reminder, 201: Reminder } } },
    async (request, reply) => {
      const { reminder, isNew } = await armReminder(context, authenticateDevice(request), request.body);
      return reply.code(isNew ? 201 : 200).send(reminder);
    },
  );

  api.get(
    '/reminders',
    { preParsing, schema: { security, querystring: DeviceQuery.partial(), response: { 200: RemindersReply } } },
    async (request) => ({ reminders: await listReminders(context, authenticateDevice(request, request.query.device)) }),
  );

  api.patch(
    '/reminders/:id',
    { preParsing, schema: { security, params: IdParams, body: ReminderPatch, response: { 200: Reminder } } },
    (request) => updateReminder(context, authenticateDevice(request), request.params.id, request.body),
  );

  api.delete(
    '/reminders/:id',
    { preParsing, schema: { security, params: IdParams, response: { 204: NoContent } } },
    async (request, reply) => {
      await deleteReminder(context, authenticateDevice(request), request.params.id);
      return reply.code(204).send();
    },
  );

  // `device` is required here, so that a DELETE with a missing id cannot erase everything.
  api.delete(
    '/reminders',
    { preParsing, schema: { security, querystring: DeviceQuery, response: { 204: NoContent } } },
    async (request, reply) => {
      await eraseDevice(context, authenticateDevice(request, request.query.device));
      return reply.code(204).send();
    },
  );
}
