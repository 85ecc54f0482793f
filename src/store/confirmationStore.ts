import type { LucideIcon } from 'lucide-react-native';
import { create } from 'zustand';

interface Confirmation {
  icon: LucideIcon;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): void;
}

export const useConfirmationStore = create<{
  confirmation: Confirmation | null;
}>(() => ({
  confirmation: null,
}));

export function requestConfirmation(confirmation: Confirmation): void {
  useConfirmationStore.setState({ confirmation });
}

export function dismissConfirmation(): void {
  useConfirmationStore.setState({ confirmation: null });
}
