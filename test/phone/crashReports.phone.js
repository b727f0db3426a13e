import * as Sentry from '@sentry/react-native';
import { startCrashReports } from '@/device/native/crashReports';

jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  captureException: jest.fn(),
}));

const dsn = 'https://key@sentry.invalid/1';

function sent(event) {
  startCrashReports(dsn);
  return Sentry.init.mock.lastCall[0].beforeSend(event);
}

test('a crash goes to Sentry only when there is a DSN', () => {
  const error = new Error('Broken');
  startCrashReports(undefined)(error);
  expect(Sentry.init).not.toHaveBeenCalled();
  expect(Sentry.captureException).not.toHaveBeenCalled();
  startCrashReports(dsn)(error);
  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});

test('a report keeps its stack and loses the person', () => {
  const stacktrace = { frames: [{ function: 'pay', colno: 1234567 }] };
  const report = sent({
    release: '1.0.0',
    user: { id: 'u1' },
    breadcrumbs: [{ message: 'Opened 12 High Street' }],
    request: { url: 'trips/t1' },
    extra: { licenceNumber: 'OBI99' },
    exception: { values: [{ value: 'No ada@example.com', stacktrace }] },
  });
  expect(report).toEqual({
    release: '1.0.0',
    exception: { values: [{ value: 'No [email]', stacktrace }] },
  });
});

test.each([
  ["<zoé.o'neil+cars@example.co.uk> bounced", '<[email]> bounced'],
  ['/code?to=ada%40example.com&n=1', '/code?to=[email]&n=1'],
  ['Call +1 (415) 555-0132 now', 'Call [number] now'],
  ['Bad phone 06.12.34.56.78', 'Bad phone [number]'],
  ['Card 4242 4242 4242 4242', 'Card [number]'],
  ['At 48.85661, 2.35222', 'At [number], [number]'],
  ['Status 503 after 20 s', 'Status 503 after 20 s'],
])('"%s" is reported as "%s"', (message, clean) => {
  expect(sent({ message }).message).toBe(clean);
});
