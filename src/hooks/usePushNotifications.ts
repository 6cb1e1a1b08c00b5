// SCAFFOLD
export function usePushNotifications(): void {}
