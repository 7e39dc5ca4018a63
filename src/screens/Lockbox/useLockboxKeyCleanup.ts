export function useLockboxKeyCleanup(): void {}
