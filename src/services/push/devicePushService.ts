// SCAFFOLD
import type { PushService } from "./types";

export function createDevicePushService(): PushService {
  return {};
}
