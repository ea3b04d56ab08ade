import { deleteReminder } from './sync';
import { useServices } from '../../services/services';
import { showToast } from '../../store/toast';

/** Returns a function that deletes the reminder and confirms it with a toast. */
export function useDeleteReminder(id: string): () => void {
  const services = useServices();
  return () => {
    void deleteReminder(services, id);
    showToast({ key: 'reminders.toast.deleted', tone: 'success' });
  };
}
