// PLACEHOLDER
export function useManualIndexing(): void {}
