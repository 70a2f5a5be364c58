import * as Sentry from '@sentry/react-native';

import { startCrashReporter } from './crash-reporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const PRIVATE = 'owner@example.com';
const FRAME = { filename: 'app:///main.jsbundle', function: 'saveItem', lineno: 1, colno: 20 };
const CRASH_EVENT = {
  release: '1.0.0',
  user: { email: PRIVATE },
  message: PRIVATE,
  transaction: PRIVATE,
  tags: { route: PRIVATE },
  extra: { values: PRIVATE },
  breadcrumbs: [{ message: PRIVATE }],
  request: { headers: { Authorization: PRIVATE } },
  contexts: { device: { model: 'Pixel 9', name: PRIVATE }, state: { draft: PRIVATE } },
  exception: {
    values: [
      {
        type: 'TypeError',
        value: PRIVATE,
        mechanism: { type: 'onerror', handled: false, data: { url: PRIVATE } },
        stacktrace: { frames: [{ ...FRAME, vars: { email: PRIVATE } }] },
      },
    ],
  },
};

function processEvent(event) {
  startCrashReporter('https://key@sentry.example.com/1');
  return Sentry.init.mock.calls[0][0].beforeSend(event);
}

test('without a DSN, Sentry stays off', () => {
  startCrashReporter(undefined).reportError(new Error('crash'));

  expect(Sentry.init).not.toHaveBeenCalled();
  expect(Sentry.captureException).not.toHaveBeenCalled();
});

test('a report holds no user content', () => {
  expect(JSON.stringify(processEvent(CRASH_EVENT))).not.toContain(PRIVATE);
});

test('a report keeps the release, the error type and the stack', () => {
  expect(processEvent(CRASH_EVENT)).toMatchObject({
    release: '1.0.0',
    exception: { values: [{ type: 'TypeError', stacktrace: { frames: [FRAME] } }] },
  });
});

test('an event that is not an error is dropped', () => {
  expect(processEvent({ message: 'A log line' })).toBeNull();
});
