import type { Plan, Sailing } from '@dockward/core';

export function ArmReminder(_props: { sailing: Sailing; plan: Plan }) {
  return null;
}
