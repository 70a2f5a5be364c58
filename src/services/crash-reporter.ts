import * as Sentry from '@sentry/react-native';
import { pick } from 'es-toolkit/object';

export interface CrashReporter {
  /** Reports an error that an error boundary or react-query hides from Sentry's global handler. */
  reportError(error: unknown): void;
}

/** Keeps only the listed fields, and omits error messages, which can quote user content. */
function scrubEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent | null {
  if (!event.exception?.values) return null;
  const values = event.exception.values.map(({ type, stacktrace, mechanism }) => ({
    type,
    mechanism: mechanism && pick(mechanism, ['type', 'handled']),
    stacktrace: {
      frames: stacktrace?.frames?.map((frame) =>
        pick(frame, ['filename', 'function', 'lineno', 'colno', 'in_app', 'platform']),
      ),
    },
  }));
  return {
    ...pick(event, ['type', 'event_id', 'timestamp', 'level', 'platform', 'sdk']),
    ...pick(event, ['release', 'dist', 'environment', 'debug_meta']),
    contexts: { os: event.contexts?.os, device: { model: event.contexts?.device?.model } },
    exception: { values },
  };
}

/** Without a `dsn`, Sentry is not started and nothing is sent. */
export function startCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) return { reportError: () => undefined };
  Sentry.init({
    dsn,
    beforeSend: scrubEvent,
    // Reports from the native SDKs would bypass `beforeSend`.
    enableNativeCrashHandling: false,
    enableWatchdogTerminationTracking: false,
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
    sendClientReports: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableAppHangTracking: false,
    enableCaptureFailedRequests: false,
  });
  return { reportError: (error) => Sentry.captureException(error) };
}
