// SCAFFOLD
export function useAccountSync(): void {}
