// SCAFFOLD
import type { PushService } from "@/services/push/types";

export function createFakePushService(_apiUrl: string): PushService {
  return {};
}
