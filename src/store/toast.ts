import { create } from 'zustand';

import type { TextKey } from '../i18n/translate';

export interface Toast {
  key: TextKey;
  values?: Record<string, string | number>;
  tone: 'success' | 'danger';
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(toast: Toast | null): void {
  useToastStore.setState({ toast });
}
