// SCAFFOLD
export function useOriginRefresh(): void {}
