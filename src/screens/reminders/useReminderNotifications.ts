// PLACEHOLDER
export function useReminderNotifications(): void {}
