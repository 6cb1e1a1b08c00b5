import { callPrivateApi } from "./request";
import type { Schemas } from "./types";

export function confirmDraft(messageId: string): Promise<Schemas["ChatMessageRead"]> {
  return callPrivateApi("post", "/chat/{message_id}/confirm", { path: { message_id: messageId } });
}

export function discardDraft(messageId: string): Promise<Schemas["ChatMessageRead"]> {
  return callPrivateApi("post", "/chat/{message_id}/discard", { path: { message_id: messageId } });
}
