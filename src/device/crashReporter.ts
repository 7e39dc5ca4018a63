export interface CrashReporter {
  /** Never throws, and does nothing when reporting is unconfigured or unreachable. */
  reportError(error: unknown): void;
}
