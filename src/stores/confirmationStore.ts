import { create } from "zustand";

import type { IllustrationName } from "@/constants/illustrations";

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". Null leaves a single button, as the screen before a permission prompt requires. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
  illustration?: IllustrationName;
}

interface ConfirmationState {
  /** Kept after the answer, so that the sheet has content while it closes. */
  confirmation: Confirmation | null;
  resolve: ((isConfirmed: boolean) => void) | null;
  requestCount: number;
}

export const useConfirmationStore = create<ConfirmationState>(() => ({
  confirmation: null,
  resolve: null,
  requestCount: 0,
}));

export function answerConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().resolve?.(isConfirmed);
  useConfirmationStore.setState({ resolve: null });
}

/** Opens the confirmation sheet. Resolves to false when the user cancels or dismisses it. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  answerConfirmation(false);
  return new Promise((resolve) =>
    useConfirmationStore.setState(({ requestCount }) => ({ confirmation, resolve, requestCount: requestCount + 1 })),
  );
}
