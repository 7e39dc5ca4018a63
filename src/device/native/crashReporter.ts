import * as Sentry from '@sentry/react-native';
import type {CrashReporter} from '../crashReporter';
import {redactEvent} from './redactEvent';

/** Reporting stays off when `dsn` is empty. */
export function startCrashReporting(dsn: string): void {
  if (dsn === '') {
    return;
  }
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs record URLs and console output. Native crashes bypass
    // `beforeSend`, so they must not be collected at all.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    enableCaptureFailedRequests: false,
    tracePropagationTargets: [],
    beforeSend: redactEvent,
  });
}

export const crashReporter: CrashReporter = {
  reportError(error) {
    Sentry.captureException(error);
  },
};
