// SCAFFOLD
export type PushService = object;
