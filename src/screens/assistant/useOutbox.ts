import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { AccessibilityInfo, Keyboard } from "react-native";

import type { ChatMessage, OutgoingMessage } from "@/api/chat";
import { useSendMessageMutation } from "@/hooks/chat";
import { useRequestAiConsent } from "@/hooks/useAiConsent";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useSelectedRestaurant } from "@/hooks/useSelectedRestaurant";
import { useOrigin } from "@/stores/locationStore";

interface SendFailure {
  message: OutgoingMessage;
  error: Error;
}

export interface Outbox {
  canSend: boolean;
  /** The message that is waiting for its reply. */
  pendingMessage: OutgoingMessage | null;
  failures: SendFailure[];
  /** Resolves to false when the user withholds consent. Does not wait for the reply. */
  sendText: (text: string) => Promise<boolean>;
  /** Keeps the id of `message`, so that the server stores it once however often it is sent. */
  sendMessage: (message: OutgoingMessage) => Promise<boolean>;
  removeFailure: (messageId: string) => void;
  clearFailures: () => void;
}

/** Holds the user's messages until they are among `storedMessages`. */
export function useOutbox(storedMessages: ChatMessage[] | undefined): Outbox {
  const origin = useOrigin();
  const isOnline = useIsOnline();
  const restaurantId = useSelectedRestaurant()?.id;
  const requestAiConsent = useRequestAiConsent();
  const { mutate, isPending, variables } = useSendMessageMutation();
  const [failures, setFailures] = useState<SendFailure[]>([]);

  // A message whose response was lost can still arrive with the history.
  function isStored(message: OutgoingMessage): boolean {
    return storedMessages?.some(({ id }) => id === message.id) ?? false;
  }

  function removeFailure(messageId: string): void {
    setFailures((current) => current.filter(({ message }) => message.id !== messageId));
  }

  async function sendMessage(message: OutgoingMessage): Promise<boolean> {
    if (!(await requestAiConsent())) return false;
    // Leaves room for the reply's cards.
    Keyboard.dismiss();
    removeFailure(message.id);
    mutate(message, {
      onSuccess: ({ reply }) => AccessibilityInfo.announceForAccessibility(reply.text),
      onError: (error) => setFailures((current) => [...current, { message, error }]),
    });
    return true;
  }

  return {
    canSend: isOnline && !isPending && storedMessages !== undefined,
    pendingMessage: isPending && !isStored(variables) ? variables : null,
    failures: failures.filter(({ message }) => !isStored(message)),
    sendText: (text) => sendMessage({ id: randomUUID(), text: text.trim(), restaurantId, ...origin }),
    sendMessage,
    removeFailure,
    clearFailures: () => setFailures([]),
  };
}
