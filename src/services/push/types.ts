import type { Schemas } from "@/api/types";

/** "undetermined" means that the system prompt can still be shown. After "denied", only the system settings help. */
export type PushPermission = "granted" | "denied" | "undetermined";

export interface PushRegistration {
  pushToken: string;
  pushPlatform: Schemas["PushPlatform"];
}

export interface PushEvent {
  type: "received" | "tapped";
  offerId: string;
}

/** Each `on…` method returns the function that unsubscribes. */
export interface PushService {
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
  /** Registers this phone with APNs or FCM. */
  register: () => Promise<PushRegistration>;
  /** Removes the delivered pushes and stops further ones until the next `register`. */
  unregister: () => Promise<void>;
  onTokenChange: (listener: (registration: PushRegistration) => void) => () => void;
  /** Also emits, once, a tap that happened before the subscription, such as the one that launched the app. */
  onReceive: (listener: (event: PushEvent) => void) => () => void;
  openSettings: () => Promise<void>;
}
