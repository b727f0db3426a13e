import * as Sentry from '@sentry/react-native';
import { omit } from 'es-toolkit';
import type { Device } from '../device';

const emailAddress = /[^\s"<>(),;:/=]+(@|%40)[^\s"<>(),;:/&]+/g;
/** Six digits or more: a phone, card or licence number, a code, a position. */
const longNumber = /\+?\(?\d([\s().-]{0,2}\d){5,}/g;

const redact = (text?: string) =>
  text?.replace(emailAddress, '[email]').replace(longNumber, '[number]');

const withoutPersonalData = (event: Sentry.ErrorEvent): Sentry.ErrorEvent => ({
  ...omit(event, ['user', 'breadcrumbs', 'request', 'extra', 'logentry']),
  message: redact(event.message),
  exception: event.exception && {
    values: event.exception.values?.map(thrown => ({
      ...thrown,
      value: redact(thrown.value),
    })),
  },
});

export function startCrashReports(dsn?: string): Device['reportCrash'] {
  if (!dsn) {
    return () => {};
  }
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Native crashes bypass beforeSend, so breadcrumbs are never gathered.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    beforeSend: withoutPersonalData,
  });
  return error => void Sentry.captureException(error);
}
