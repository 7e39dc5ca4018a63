const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Schedules retries with a doubling delay. Jitter keeps phones from retrying in step. */
export class Backoff {
  private retryCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  scheduleRetry(retry: () => void): void {
    clearTimeout(this.timer);
    const delay = Math.min(
      FIRST_DELAY_MS * 2 ** this.retryCount++,
      MAX_DELAY_MS,
    );
    this.timer = setTimeout(retry, delay * (0.75 + Math.random() / 2));
  }

  /** Cancels the scheduled retry, and starts again from the shortest delay. */
  reset(): void {
    clearTimeout(this.timer);
    this.retryCount = 0;
  }
}
