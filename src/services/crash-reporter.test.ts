import * as Sentry from '@sentry/react-native';

import { startCrashReporter } from './crash-reporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const USER_CONTENT = 'owner@example.com';
const FRAME = { filename: 'app:///main.jsbundle', function: 'saveItem', lineno: 1, colno: 20 };
const CRASH_EVENT = {
  release: '1.0.0',
  user: { email: USER_CONTENT },
  message: USER_CONTENT,
  transaction: USER_CONTENT,
  tags: { route: USER_CONTENT },
  extra: { values: USER_CONTENT },
  breadcrumbs: [{ message: USER_CONTENT }],
  request: { headers: { Authorization: USER_CONTENT } },
  contexts: { device: { model: 'Pixel 9', name: USER_CONTENT }, state: { draft: USER_CONTENT } },
  exception: {
    values: [
      {
        type: 'TypeError',
        value: USER_CONTENT,
        mechanism: { type: 'onerror', handled: false, data: { url: USER_CONTENT } },
        stacktrace: { frames: [{ ...FRAME, vars: { email: USER_CONTENT } }] },
      },
    ],
  },
};

function processEvent(event) {
  startCrashReporter('https://key@sentry.example.com/1');
  return Sentry.init.mock.calls[0][0].beforeSend(event);
}

test('Sentry is not called without a DSN', () => {
  startCrashReporter(undefined).reportError(new Error('crash'));

  expect(Sentry.init).not.toHaveBeenCalled();
  expect(Sentry.captureException).not.toHaveBeenCalled();
});

test('a report holds no user content', () => {
  expect(JSON.stringify(processEvent(CRASH_EVENT))).not.toContain(USER_CONTENT);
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
