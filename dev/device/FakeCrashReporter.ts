import type {CrashReporter} from '../../src/device/crashReporter';

export class FakeCrashReporter implements CrashReporter {
  readonly errors: unknown[] = [];

  constructor(private readonly logError?: (error: unknown) => void) {}

  reportError(error: unknown): void {
    this.errors.push(error);
    this.logError?.(error);
  }
}
