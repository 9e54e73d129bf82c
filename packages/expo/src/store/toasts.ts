import { create } from 'zustand';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface Toast {
  message: string;
  action?: ToastAction;
}

export const useToasts = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows one short message, in place of the one before it. */
export function showToast(message: string, action?: ToastAction): void {
  useToasts.setState({ toast: { message, action } });
}

export function hideToast(): void {
  useToasts.setState({ toast: null });
}
