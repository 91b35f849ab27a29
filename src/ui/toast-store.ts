import { create } from 'zustand';

export interface Toast {
  message: string;
  tone: 'neutral' | 'success' | 'danger';
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces the visible toast, if any. */
export function showToast(message: string, tone: Toast['tone'] = 'neutral'): void {
  useToastStore.setState({ toast: { message, tone } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
