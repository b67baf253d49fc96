/** Unhandled errors go to Sentry when the build has a DSN. Without one, its code is not bundled. */
import type * as SentrySdk from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The engine words these itself. Any other message may quote what a user typed. */
const ENGINE_ERRORS = new Set(['TypeError', 'ReferenceError']);

let sentry: typeof SentrySdk | undefined;

function withoutValues(message: string): string {
  return message.replace(/\S*[@/]\S*|"[^"]*"|\d+/g, '…');
}

/** Builds the event anew from what is known to be impersonal, so a new field is left out by default. */
function impersonal(event: SentrySdk.ErrorEvent): SentrySdk.ErrorEvent {
  const { type, event_id, timestamp, platform, level, release, environment, sdk } = event;
  const values = event.exception?.values?.map((error) => ({
    type: error.type,
    value: ENGINE_ERRORS.has(error.type ?? '') ? withoutValues(error.value ?? '') : undefined,
    stacktrace: error.stacktrace,
    mechanism: error.mechanism && { type: error.mechanism.type, handled: error.mechanism.handled },
  }));
  return {
    ...{ type, event_id, timestamp, platform, level, release, environment, sdk },
    debug_meta: event.debug_meta,
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
    exception: { values },
  };
}

export function startCrashReports(): void {
  if (process.env.EXPO_PUBLIC_SENTRY_DSN) {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro drops it with the branch
    sentry = require('@sentry/react-native') as typeof SentrySdk;
    sentry.init({
      dsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
      release: Constants.expoConfig?.version,
      // The native SDKs send reports of their own, with an installation id, past `beforeSend`.
      enableNative: false,
      enableNativeNagger: false,
      enableAutoSessionTracking: false,
      sendClientReports: false,
      sendDefaultPii: false,
      maxBreadcrumbs: 0,
      beforeSend: impersonal,
    });
  }
}

export function reportCrash(error: Error): void {
  sentry?.captureException(error);
}
