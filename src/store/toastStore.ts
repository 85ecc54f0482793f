import { create } from 'zustand';

interface ToastMessage {
  text: string;
  tone: 'success' | 'error' | 'info';
}

export const useToastStore = create<{ toast: ToastMessage | null }>(() => ({
  toast: null,
}));

export function showToast(
  text: string,
  tone: ToastMessage['tone'] = 'success',
): void {
  useToastStore.setState({ toast: { text, tone } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
