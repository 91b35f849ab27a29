import * as Sentry from '@sentry/react-native';

export interface CrashReporter {
  captureError: (error: unknown) => void;
}

/** Without a DSN, nothing is sent. */
export function createSentryCrashReporter(dsn: string | undefined): CrashReporter {
  Sentry.init({
    dsn,
    enabled: Boolean(dsn),
    sendDefaultPii: false,
    // Breadcrumbs record request URLs, whose query strings hold coordinates and search text.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    beforeSend: (event) => ({ ...event, user: undefined, request: undefined, extra: undefined }),
  });
  return {
    captureError: (error) => {
      Sentry.captureException(error);
    },
  };
}
