import { create } from "zustand";

import { getErrorMessage } from "@/i18n/errorMessages";

export interface Toast {
  message: string;
  /** "success" and "error" add a haptic. */
  tone: "success" | "error" | "info";
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function showErrorToast(error: unknown): void {
  showToast({ tone: "error", message: getErrorMessage(error) });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
