// PLACEHOLDER
export function usePendingPhotoRecovery(): void {}
