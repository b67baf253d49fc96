import * as Sentry from '@sentry/react-native';
import { reportCrash, startCrashReports } from './crashReports';

const sent = [];
globalThis.fetch = async (_, { body }) => {
  sent.push(body);
  return { status: 200, headers: new Map() };
};

afterAll(() => Sentry.close());

test('nothing starts without a DSN', () => {
  delete process.env.EXPO_PUBLIC_SENTRY_DSN;
  startCrashReports();
  reportCrash(new Error('unheard'));
  expect(Sentry.getClient()).toBeUndefined();
});

test('the event that leaves holds the stack and nothing personal', async () => {
  process.env.EXPO_PUBLIC_SENTRY_DSN = 'http://key@127.0.0.1:9/1';
  startCrashReports();
  Sentry.setUser({ id: 'user-Zqmarker', email: 'zqmarker@example.test' });
  Sentry.setExtra('address', 'Rue Zqmarker');
  Sentry.setTag('business', 'Café Zqmarker');
  Sentry.setContext('device', { name: 'iPhone de Zqmarker' });
  Sentry.addBreadcrumb({ category: 'xhr', data: { url: '/products?q=Zqmarker' } });
  reportCrash(new Error('No order for Zqmarker Achats', { cause: new Error('Zqmarker again') }));
  await Sentry.flush();
  reportCrash(new TypeError('Cannot read "Zqmarker" of zqmarker@example.test at 0612345678'));
  await Sentry.flush();

  const events = sent.map((envelope) => JSON.parse(envelope.split('\n')[2]));
  const errors = events.map((event) => event.exception.values.find((error) => error.stacktrace));
  expect(errors.map((error) => error.value)).toEqual([undefined, 'Cannot read … of … at …']);
  expect(errors[1].stacktrace.frames.length).toBeGreaterThan(0);
  expect(sent.join()).not.toMatch(/zqmarker|0612345678/i);
});
