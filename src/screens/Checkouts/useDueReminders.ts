export function useDueReminders(): void {}
