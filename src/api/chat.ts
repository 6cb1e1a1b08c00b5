import { callPrivateApi, type QueryOf } from "./request";
import type { Schemas } from "./types";

export type ChatMessage = Schemas["ChatMessageRead"];
export type ChatPage = Schemas["Page_ChatMessageRead_"];
export type ChatDraft = NonNullable<ChatMessage["draftAction"]>;
export type OutgoingMessage = Schemas["ChatMessageCreate"] & { id: string };

/** Returns the newest message first. */
export function listChatMessages(query: QueryOf<"/chat">): Promise<ChatPage> {
  return callPrivateApi("get", "/chat", { query });
}

export function sendChatMessage(message: OutgoingMessage): Promise<Schemas["ChatExchangeRead"]> {
  return callPrivateApi("post", "/chat", { body: message });
}

export function deleteChatMessages(): Promise<void> {
  return callPrivateApi("delete", "/chat", {});
}
