// The Firestore emulator can fail a commit if another worker closes a listen stream at that moment.
jest.retryTimes(1, { logErrorsBeforeRetry: true });
