// SCAFFOLD
export function useLiveUpdates(): void {}
