import { eraseReminders } from './sync';
import { useServices } from '../../services/services';

/** Returns a function that deletes this install's reminders on the server and in the OS schedule. It rejects, deleting nothing, if the request fails. */
export function useEraseReminders(): () => Promise<void> {
  const services = useServices();
  return () => eraseReminders(services);
}
