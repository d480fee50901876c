import type { ErrorEvent } from '@sentry/react-native';
import Constants from 'expo-constants';

/** Of Sentry's integrations, only those that catch errors. The rest collect more than we send. */
const ERROR_CATCHERS = ['ReactNativeErrorHandlers', 'GlobalHandlers', 'Dedupe'];

let capture: ((error: unknown) => unknown) | undefined;

/** The kind of error and where in the code. Its message could quote a customer, so it stays here. */
function bareReport({ event_id, timestamp, release, level, exception }: ErrorEvent): ErrorEvent {
  const values = exception?.values?.map(({ type, stacktrace }) => ({
    type,
    stacktrace: {
      frames: stacktrace?.frames?.map(({ filename = '', function: name, lineno, colno }) => ({
        // Without the server's address, or the query of a page.
        filename: filename.replace(/[?#].*/, '').replace(/.*\//, ''),
        function: name,
        lineno,
        colno,
      })),
    },
  }));
  return {
    type: undefined,
    event_id,
    timestamp,
    platform: 'javascript',
    release,
    level,
    exception: { values },
  };
}

/** Off unless the app was built with a DSN. Sentry is large, so it loads after the app does. */
export async function startCrashReports(): Promise<void> {
  if (process.env.EXPO_PUBLIC_SENTRY_DSN) {
    const Sentry = await import('@sentry/react-native').catch(() => undefined);
    Sentry?.init({
      dsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
      release: Constants.expoConfig?.version,
      // The native layer would send reports of its own, past `beforeSend`.
      enableNative: false,
      enableAutoSessionTracking: false,
      sendClientReports: false,
      sendDefaultPii: false,
      maxBreadcrumbs: 0,
      integrations: (all) => all.filter(({ name }) => ERROR_CATCHERS.includes(name)),
      beforeSend: bareReport,
    });
    capture = Sentry?.captureException;
  }
}

/** For an error that an error boundary caught, which Sentry would not see. */
export function reportCrash(error: unknown): void {
  capture?.(error);
}
